import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import MarkOutageForm from './MarkOutageForm';

export default function MarkOutageButton({ markedWindows }) {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <Button
        icon="plus"
        label={t('outages.marking.title')}
        disabled={!isConnected}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title={t('outages.marking.title')} onClose={closeSheet}>
        <MarkOutageForm markedWindows={markedWindows} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

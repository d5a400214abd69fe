import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useColors from '../../hooks/useColors';
import usePlatform from '../../hooks/usePlatform';

/** Draws `children` as loading shapes. The library needs them to be plain Views with flat styles. */
export default function SkeletonView({ children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { Skeleton } = usePlatform();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton backgroundColor={colors.tint} highlightColor={colors.background}>
        {children}
      </Skeleton>
    </View>
  );
}

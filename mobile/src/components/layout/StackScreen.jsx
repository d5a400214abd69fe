import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../common/IconButton';
import Typography from '../common/Typography';
import ScreenFrame from './ScreenFrame';

/** A screen pushed over the tabs, with a back button. `trailing` stands opposite the title. */
export default function StackScreen({ title, trailing, ...frameProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      {trailing}
    </View>
  );
  return <ScreenFrame header={header} bottomInset={insets.bottom} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 16,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});

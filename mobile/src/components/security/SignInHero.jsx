import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLanguage from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n';
import Button from '../common/Button';
import Logo from '../common/Logo';
import Typography from '../common/Typography';
import Hero from '../layout/Hero';

/** `compact` keeps only the top row, to leave room for the form above a keyboard. */
export default function SignInHero({ compact }) {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  const otherLanguage = Object.keys(LANGUAGE_NAMES).find(code => code !== language);
  return (
    <Hero>
      <View style={[styles.content, compact && styles.compactContent]}>
        <View style={styles.topRow}>
          <Logo size={compact ? 44 : 72} />
          <Button
            compact
            variant="heroTonal"
            icon="translate"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => changeLanguage(otherLanguage)}
            style={styles.languageButton}
          />
        </View>
        {!compact && (
          <View>
            <Typography variant="display" color="onHero">
              Komora
            </Typography>
            <Typography variant="cardTitle" weight="regular" color="mutedOnHero">
              {t('access.signIn.tagline')}
            </Typography>
          </View>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingBottom: 36, paddingHorizontal: 20, paddingTop: 28 },
  compactContent: { paddingBottom: 16, paddingTop: 8 },
  topRow: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'space-between',
  },
  languageButton: { flexShrink: 1 },
});

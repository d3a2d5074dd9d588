import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppLogo } from '@/components/common/AppLogo';
import { AppText } from '@/components/common/AppText';
import { EnteringView } from '@/components/common/EnteringView';
import { FlowPromptDialog } from '@/components/common/FlowPromptDialog';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { ScrollingScreen } from '@/components/common/ScrollingScreen';
import { StatusPill } from '@/components/common/StatusPill';
import { WelcomeActions } from '@/components/welcome/WelcomeActions';
import { WelcomeIllustration } from '@/components/welcome/WelcomeIllustration';
import { GAP } from '@/constants/layout';
import { getOutcomeNotice } from '@/features/contact/outcomeNotice';
import { useColors } from '@/hooks/useColors';
import { useContactFlowStore } from '@/providers/StoresContext';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 560;
const BENEFIT_ICONS = { offline: 'wifi-off', noAccount: 'user-x', private: 'lock' };

/** Welcome: the screen that shows while no contact is stored. */
export function PickContactScreen() {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const outcome = useContactFlowStore((state) => state.outcome);
  const isShortWindow = useWindowDimensions().height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const notice = getOutcomeNotice(i18n, outcome);

  return (
    <ScrollingScreen accentName="brand">
      <View style={[styles.brand, isShortWindow && styles.shortWindowBrand]}>
        {isShortWindow && <AppLogo size={32} />}
        <AppText variant="heading">{t('common.appName')}</AppText>
      </View>
      {!isShortWindow && <WelcomeIllustration />}

      <EnteringView staggerIndex={1} style={styles.introduction}>
        <AppText role="heading" variant="display" isCentered>
          {t('welcome.headline')}
          {'\n'}
          <AppText variant="display" style={{ color: colors.accents.brand.color }}>
            {t('welcome.headlineAccent')}
          </AppText>
        </AppText>
        <AppText variant="lead" isMuted isCentered>
          {t('welcome.tagline')}
        </AppText>
      </EnteringView>

      <EnteringView staggerIndex={2} style={styles.actions}>
        {notice ? (
          <NoticeBanner {...notice} />
        ) : (
          <View style={styles.benefits}>
            {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
              <StatusPill
                key={benefit}
                icon={icon}
                label={t(`welcome.${benefit}`)}
                style={[styles.benefit, { backgroundColor: colors.surface }]}
              />
            ))}
          </View>
        )}
        <WelcomeActions />
      </EnteringView>
      <FlowPromptDialog />
    </ScrollingScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  shortWindowBrand: { flexGrow: 1 },
  introduction: { gap: 10, paddingBottom: 10 },
  actions: { gap: GAP },
  benefits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: 20,
  },
  benefit: { paddingVertical: 8 },
});

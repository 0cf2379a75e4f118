import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import type { RootScreenProps } from '../../navigation/routes';

const PAGE_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-check-outline',
} as const;

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { page } = route.params;
  const sections = t(`legal.${page}.sections`, { returnObjects: true });
  return (
    <Screen
      background="surface"
      header={<TopBar title={t(`settings.${page}`)} hasBackButton />}
    >
      <ScrollContent>
        {/* Focusable, so that a keyboard can scroll a page without controls. */}
        <View tabIndex={0}>
          <Notice
            icon={PAGE_ICONS[page]}
            message={t(`legal.${page}.summary`)}
          />
        </View>
        {sections.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

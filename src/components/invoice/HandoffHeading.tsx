import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppLogo } from '../AppLogo';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { InvoiceAppLogo } from './InvoiceAppLogo';

const LOGO_SIZE = 52;

/** Below this height the logos would push the passed fields out of view. */
const MIN_WINDOW_HEIGHT_FOR_LOGOS = 700;

interface HandoffHeadingProps {
  title: string;
  subtitle: string;
}

export function HandoffHeading({ title, subtitle }: HandoffHeadingProps) {
  const { height } = useWindowDimensions();
  return (
    <View aria-live="polite">
      {height >= MIN_WINDOW_HEIGHT_FOR_LOGOS && (
        <Row gap={14} style={styles.logos}>
          <AppLogo size={LOGO_SIZE} />
          <Icon name="arrow-right" color="textSecondary" />
          <InvoiceAppLogo size={LOGO_SIZE} />
        </Row>
      )}
      <AppText role="heading" size="title" isBold isCentered>
        {title}
      </AppText>
      <AppText size="secondary" color="textSecondary" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logos: { justifyContent: 'center', paddingTop: 4, paddingBottom: 12 },
});

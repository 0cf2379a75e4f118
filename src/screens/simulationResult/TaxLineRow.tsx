import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { joinLabel, Touchable } from '../../components/Touchable';
import type { TaxLine, TaxTerm } from '../../domain/simulator/taxEstimate';
import { formatTermFormula } from '../../i18n/simulatorText';
import { formatYen } from '../../i18n/yenText';

function TermRow({ term }: { term: TaxTerm }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <AppText size="secondary" color="textSecondary">
        {t(`simulator.terms.${term.kind}`)}
      </AppText>
      <Row isWrapping style={styles.formula}>
        <AppText>{formatTermFormula(term)}</AppText>
        <AppText isBold>{formatYen(term.amount)}</AppText>
      </Row>
    </View>
  );
}

/** One tax, which expands to its bases and rates. */
export function TaxLineRow({ line }: { line: TaxLine }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`simulator.taxes.${line.tax}`);
  const amount = formatYen(line.amount);
  return (
    <View>
      <Touchable
        label={joinLabel(name, amount)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Fill>
          <Row isWrapping>
            <AppText color="textSecondary" style={styles.name}>
              {name}
            </AppText>
            <AppText size="row" style={styles.amount}>
              {amount}
            </AppText>
          </Row>
        </Fill>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <Card variant="inset" style={styles.terms}>
          {line.terms.map((term, index) => (
            <TermRow key={index} term={term} />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
  },
  // The amount wraps below the name when less than this is left for it.
  name: { flexGrow: 1, flexBasis: 100 },
  amount: { marginLeft: 'auto' },
  terms: { marginBottom: 12 },
  formula: { justifyContent: 'space-between' },
});

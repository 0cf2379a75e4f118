import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useIsCompanyEditable } from '../../components/company/ReadOnlyNotice';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { joinLabel, Touchable } from '../../components/Touchable';
import { GUTTER } from '../../constants/theme';
import type { Company } from '../../domain/company/company';
import { getProfileAt } from '../../domain/company/profileHistory';
import { useToday } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatMonthName } from '../../i18n/dateText';

interface CompanyRowProps {
  company: Company;
  onDelete: () => void;
}

export function CompanyRow({ company, onDelete }: CompanyRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = company;
  const isEditable = useIsCompanyEditable(id);
  const profile = getProfileAt(company, useToday());
  const summary = [
    t('common.companySwitcher.yearEnd', {
      month: formatMonthName(t, profile.yearEndMonth),
    }),
    t(`company.consumptionStatus.${profile.consumptionStatus}`),
  ].join(t('formats.separator'));

  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        label={joinLabel(
          name,
          summary,
          t(isEditable ? 'common.edit' : 'common.readOnly.label'),
        )}
        onPress={() => navigation.navigate('CompanyForm', { companyId: id })}
        style={styles.details}
      >
        <IconTile name="office-building-outline" />
        <Fill style={styles.text}>
          <AppText size="row" isBold>
            {name}
          </AppText>
          <Row isWrapping>
            <AppText size="secondary" color="textSecondary">
              {summary}
            </AppText>
            {!isEditable && (
              <Pill text={t('common.readOnly.label')} tone="info" />
            )}
          </Row>
        </Fill>
        <Icon
          name={isEditable ? 'pencil-outline' : 'lock-outline'}
          size={22}
          color={isEditable ? 'primary' : 'textSecondary'}
        />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('companies.deleteLabel', { name })}
        onPress={onDelete}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingRight: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: GUTTER,
    paddingRight: 12,
  },
  text: { gap: 2 },
}));

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsCompanyEditable } from '../../components/company/ReadOnlyNotice';
import { Footnote } from '../../components/Footnote';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PROCEDURE_FORMS } from '../../components/procedures/procedureForms';
import { Section } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { GUTTER, RADIUS } from '../../constants/theme';
import type { Company } from '../../domain/company/company';
import { getOfferScope } from '../../domain/procedures/offeredTypes';
import type { ProcedureType } from '../../domain/procedures/procedure';
import { useToday } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { createThemedStyles } from '../../hooks/useTheme';
import { listTiles, type TileGroup } from './procedureTiles';

// Above this text scale, a third of the screen is too narrow for a label.
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

interface TileButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function TileButton({ icon, label, onPress }: TileButtonProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.tile,
        fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideTile,
      ]}
    >
      <IconTile name={icon} />
      <AppText isBold isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The grid of things that can have happened to `company`. */
export function ProcedureChooser({ company }: { company: Company }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPaywall } = usePaywall();
  const isEditable = useIsCompanyEditable(company.id);
  const scope = getOfferScope(company, useToday());
  const [openGroup, setOpenGroup] = useState<TileGroup>();

  function chooseType(type: ProcedureType) {
    const openForm = () =>
      navigation.navigate('ProcedureForm', { companyId: company.id, type });
    setOpenGroup(undefined);
    if (isEditable) {
      openForm();
    } else {
      openPaywall('companies', openForm);
    }
  }

  return (
    <Section
      title={t('procedures.choose.title')}
      trailing={t('procedures.choose.hint')}
    >
      <View style={styles.grid}>
        {listTiles(scope).map(tile =>
          typeof tile === 'string' ? (
            <TileButton
              key={tile}
              icon={PROCEDURE_FORMS[tile].icon}
              label={t(`procedures.types.${tile}.name`)}
              onPress={() => chooseType(tile)}
            />
          ) : (
            <TileButton
              key={tile.key}
              icon={tile.icon}
              label={t(`procedures.groups.${tile.key}`)}
              onPress={() => setOpenGroup(tile)}
            />
          ),
        )}
      </View>
      {scope === 'directors' && (
        <Footnote
          icon="information-outline"
          text={t('procedures.scopeNotes.directors')}
        />
      )}
      {scope === 'nobody' && (
        <Notice
          title={t('procedures.scopeNotes.nobodyTitle')}
          message={t('procedures.scopeNotes.nobody')}
        />
      )}
      {openGroup && (
        <Sheet
          title={t(`procedures.groups.${openGroup.key}`)}
          onClose={() => setOpenGroup(undefined)}
        >
          <View style={styles.choices}>
            {openGroup.types.map(type => (
              <ListRow
                key={type}
                icon={PROCEDURE_FORMS[type].icon}
                title={t(`procedures.types.${type}.name`)}
                subtitle={t(`procedures.types.${type}.hint`)}
                isTitleBold
                onPress={() => chooseType(type)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  choices: { marginHorizontal: -GUTTER },
}));

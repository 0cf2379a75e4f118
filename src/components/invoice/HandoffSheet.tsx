import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../domain/company/company';
import { getInvoiceIssuer } from '../../domain/invoice/invoiceLink';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { setPassesCompany } from '../../store/actions/invoiceActions';
import { findCompanyData } from '../../store/appData';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { useIsCompanyEditable } from '../company/ReadOnlyNotice';
import { RegistrationNumberField } from '../companyForm/RegistrationNumberField';
import { OptionRow } from '../forms/OptionRow';
import { Sheet } from '../Sheet';
import { HandoffButtons } from './HandoffButtons';
import { HandoffSummary } from './HandoffSummary';
import { useHandoff } from './useHandoff';
import { useRegistrationNumberForm } from './useRegistrationNumberForm';

type Step = 'summary' | 'company' | 'number' | 'discard';

type StepProps = Omit<ComponentProps<typeof Sheet>, 'onClose'>;

/** The switch takes effect at once, so a slow or failed write cannot pass data that the user has just withheld. */
function usePassesCompany() {
  const runAction = useRunAction();
  const [passesCompany, setLocalValue] = useState(
    useAppState(state => state.data.settings.passesCompanyToInvoiceApp),
  );
  function changePassesCompany(value: boolean) {
    setLocalValue(value);
    runAction(store => setPassesCompany(store, value));
  }
  return { passesCompany, changePassesCompany };
}

interface HandoffSheetProps {
  /** The company that is passed unless the user chooses another. */
  initialCompany: Company;
  onClose: () => void;
}

/** Takes the user to the invoicing app, or to its store page. All steps share one `Sheet`. */
export function HandoffSheet({ initialCompany, onClose }: HandoffSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const data = useAppState(state => state.data);
  const [step, setStep] = useState<Step>('summary');
  const [companyId, setCompanyId] = useState(initialCompany.id);
  const company = findCompanyData(data, companyId)?.company ?? initialCompany;
  const isEditable = useIsCompanyEditable(company.id);
  const { passesCompany, changePassesCompany } = usePassesCompany();
  const issuer = passesCompany ? getInvoiceIssuer(company, today) : null;
  const handoff = useHandoff(issuer, onClose);
  const numberForm = useRegistrationNumberForm(company, () =>
    setStep('summary'),
  );

  function returnToSummary() {
    numberForm.resetForm();
    setStep('summary');
  }

  function getSummaryStep(): StepProps {
    return {
      title: t('invoice.title'),
      isTitleHidden: true,
      children: (
        <HandoffSummary
          handoff={handoff}
          issuer={issuer}
          onChangePassesCompany={changePassesCompany}
          onChooseCompany={
            data.companies.length > 1 ? () => setStep('company') : undefined
          }
          onEditNumber={isEditable ? () => setStep('number') : undefined}
        />
      ),
      footer: (
        <>
          <HandoffButtons handoff={handoff} />
          <Button label={t('common.cancel')} variant="text" onPress={onClose} />
        </>
      ),
    };
  }

  function getCompanyStep(): StepProps {
    return {
      title: t('invoice.chooseCompany'),
      children: (
        <Card isDivided>
          {data.companies.map(({ company: { id, name } }) => (
            <OptionRow
              key={id}
              title={name}
              isSelected={id === company.id}
              onPress={() => {
                setCompanyId(id);
                returnToSummary();
              }}
            />
          ))}
        </Card>
      ),
      footer: (
        <Button
          label={t('common.back')}
          variant="text"
          onPress={returnToSummary}
        />
      ),
    };
  }

  function getNumberStep(): StepProps {
    return {
      title: company.name,
      children: (
        <RegistrationNumberField
          autoFocus
          value={numberForm.text}
          error={numberForm.error}
          onChangeText={numberForm.setText}
          onSubmitEditing={numberForm.saveForm}
        />
      ),
      footer: (
        <>
          <Button
            label={t('common.save')}
            isBusy={numberForm.isSubmitting}
            onPress={numberForm.saveForm}
          />
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={returnToSummary}
          />
        </>
      ),
    };
  }

  function getDiscardStep(): StepProps {
    return {
      title: t('common.discard.title'),
      children: (
        <AppText color="textSecondary">{t('common.discard.message')}</AppText>
      ),
      footer: (
        <>
          <Button
            label={t('common.discard.confirm')}
            variant="danger"
            onPress={onClose}
          />
          <Button
            label={t('common.discard.cancel')}
            variant="text"
            onPress={() => setStep('number')}
          />
        </>
      ),
    };
  }

  const getStepProps = {
    summary: getSummaryStep,
    company: getCompanyStep,
    number: getNumberStep,
    discard: getDiscardStep,
  }[step];

  function requestClose() {
    if (numberForm.isDirty) {
      setStep(step === 'discard' ? 'number' : 'discard');
    } else {
      onClose();
    }
  }

  return <Sheet {...getStepProps()} onClose={requestClose} />;
}

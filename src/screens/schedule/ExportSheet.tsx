import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { OptionRow } from '../../components/forms/OptionRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { CompanyData } from '../../domain/company/companyData';
import { listYearEvents } from '../../domain/events/eventQueries';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import { useAppStore } from '../../hooks/useAppStore';
import { formatYearName } from '../../i18n/dateText';
import { ProRequiredError } from '../../store/access';
import {
  EXPORT_FORMATS,
  exportChecklist,
  type ExportFormat,
} from '../../store/actions/exportActions';

const FORMAT_ICONS = { pdf: 'file-document-outline', csv: 'table' } as const;

interface ExportSheetProps {
  companyData: CompanyData;
  year: FiscalYear;
  onClose: () => void;
  /** The entitlement expired while the sheet was open. */
  onProRequired: () => void;
}

export function ExportSheet({
  companyData,
  year,
  onClose,
  onProRequired,
}: ExportSheetProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  const runningExport = useRef<AbortController>(null);
  useEffect(() => () => runningExport.current?.abort(), []);

  async function runExport(signal: AbortSignal) {
    setStatus('running');
    try {
      const request = { companyData, year, format };
      const result = await exportChecklist(store, request, signal);
      setStatus('idle');
      if (result === 'shared') {
        onClose();
      }
    } catch (error) {
      if (error instanceof ProRequiredError) {
        onProRequired();
      } else {
        setStatus('failed');
      }
    } finally {
      runningExport.current = null;
    }
  }

  function startExport() {
    if (!runningExport.current) {
      runningExport.current = new AbortController();
      runExport(runningExport.current.signal);
    }
  }

  function selectFormat(nextFormat: ExportFormat) {
    if (status !== 'running') {
      setFormat(nextFormat);
      setStatus('idle');
    }
  }

  const buttonLabels = {
    idle: t(`exports.formats.${format}.action`),
    running: t(`exports.formats.${format}.progress`),
    failed: t('common.retry'),
  };
  const count = listYearEvents(companyData, year).length;
  return (
    <Sheet
      title={t('exports.title')}
      onClose={onClose}
      footer={
        <Button
          label={buttonLabels[status]}
          icon={status === 'failed' ? 'refresh' : 'export-variant'}
          isBusy={status === 'running'}
          onPress={startExport}
        />
      }
    >
      {status === 'failed' && (
        <View role="alert">
          <Notice
            tone="danger"
            title={t('exports.failed.title')}
            message={t('exports.failed.message')}
          />
        </View>
      )}
      <Card variant="inset">
        <View>
          <AppText size="row" isBold>
            {companyData.company.name}
          </AppText>
          <AppText size="secondary" color="textSecondary">
            {formatYearName(t, year)}
            {t('formats.separator')}
            {t('common.itemCount', { count })}
          </AppText>
        </View>
      </Card>
      <View role="radiogroup" aria-label={t('exports.formatLabel')}>
        <Card isDivided>
          {EXPORT_FORMATS.map(option => (
            <OptionRow
              key={option}
              title={t(`exports.formats.${option}.title`)}
              subtitle={t(`exports.formats.${option}.hint`)}
              isSelected={option === format}
              icon={FORMAT_ICONS[option]}
              onPress={() => selectFormat(option)}
            />
          ))}
        </Card>
      </View>
      <Footnote icon="information-outline" text={t('exports.privacy')} />
    </Sheet>
  );
}

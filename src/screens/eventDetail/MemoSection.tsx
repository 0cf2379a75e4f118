import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsCompanyEditable } from '../../components/company/ReadOnlyNotice';
import { DiscardGuard } from '../../components/DiscardGuard';
import { CharacterCounter, TextField } from '../../components/forms/TextField';
import { Section } from '../../components/SectionTitle';
import { MAX_MEMO_LENGTH, type TaxEvent } from '../../domain/events/taxEvent';
import { useToast } from '../../hooks/useToast';
import { useMemoDraft } from './useMemoDraft';

export function MemoSection({ event }: { event: TaxEvent }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isEditable = useIsCompanyEditable(event.companyId);
  const { text, error, setText, saveDraft } = useMemoDraft(event, () =>
    showToast({ tone: 'error', message: t('common.saveFailed') }),
  );
  return (
    <Section
      icon="note-text-outline"
      title={t('detail.memo.title')}
      trailing={<CharacterCounter text={text} limit={MAX_MEMO_LENGTH} />}
    >
      <TextField
        isLabelHidden
        multiline
        label={t('detail.memo.title')}
        placeholder={t(
          isEditable ? 'detail.memo.placeholder' : 'common.readOnly.label',
        )}
        error={error && t(`detail.memo.${error}`, { max: MAX_MEMO_LENGTH })}
        readOnly={!isEditable}
        value={text}
        onChangeText={setText}
        onBlur={saveDraft}
      />
      {error === 'saveFailed' && (
        <Button
          label={t('common.retry')}
          variant="outline"
          onPress={saveDraft}
        />
      )}
      <DiscardGuard hasUnsavedInput={error !== null} />
    </Section>
  );
}

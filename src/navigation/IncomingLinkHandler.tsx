import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAppLink } from '../domain/links/appLinks';
import { closeOpenSheets, useHasOpenSheet } from '../hooks/useOpenSheets';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { useOpenAppLink, type ScreenLink } from './useOpenAppLink';

/** Acts on the link that launched the app and on later ones. Mount it once navigation is ready. */
export function IncomingLinkHandler() {
  const { t } = useTranslation();
  const { incomingLinks } = useServices();
  const showToast = useToast();
  const openAppLink = useEffectEvent(useOpenAppLink());
  const hasOpenSheet = useHasOpenSheet();
  const [pendingLink, setPendingLink] = useState<ScreenLink | null>(null);

  const handleUrl = useEffectEvent((url: string | null) => {
    const link = url === null ? null : parseAppLink(url);
    if (link === null) {
      return;
    }
    if (link.type !== 'invoiceReturn') {
      closeOpenSheets();
      setPendingLink(link);
    } else if (link.result === 'created') {
      // The screen that the user left is still showing, so there is nothing to navigate to.
      showToast({ tone: 'success', message: t('invoice.created') });
    }
  });

  useEffect(() => {
    const removeListener = incomingLinks.addUrlListener(url => handleUrl(url));
    // If the launch link cannot be read, the app stays on its first screen.
    incomingLinks
      .getInitialUrl()
      .catch(() => null)
      .then(url => handleUrl(url));
    return removeListener;
  }, [incomingLinks]);

  // A sheet is a modal and would cover the link's screen.
  useEffect(() => {
    if (pendingLink && !hasOpenSheet) {
      setPendingLink(null);
      openAppLink(pendingLink);
    }
  }, [pendingLink, hasOpenSheet]);

  return null;
}

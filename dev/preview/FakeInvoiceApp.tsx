import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { publisher } from '../../src/constants/publisher';
import { fontFamilies, lightColors } from '../../src/constants/theme';
import {
  createReturnUrl,
  parseInvoiceUrl,
  type InvoiceRequest,
} from '../../src/domain/invoice/invoiceLink';
import { getStoreUrls } from '../../src/domain/invoice/storeUrls';
import type { FakeServices } from '../../test/fakes/createFakeServices';

function ActionButton({
  label,
  onClick,
}: {
  label: string;
  onClick: () => void;
}) {
  return (
    <button style={styles.button} onClick={onClick}>
      {label}
    </button>
  );
}

interface AppFrameProps {
  title: string;
  url: string;
  onSwitchBack: () => void;
  children: ReactNode;
}

/** Covers the phone, sheets included, as another app would. */
function AppFrame({ title, url, onSwitchBack, children }: AppFrameProps) {
  return createPortal(
    <div role="dialog" aria-label={title} lang="en" style={styles.frame}>
      <h1 style={styles.title}>{title}</h1>
      <div style={styles.content}>
        {children}
        <ActionButton
          label="Switch back without a link"
          onClick={onSwitchBack}
        />
        <code style={styles.url}>{url}</code>
      </div>
    </div>,
    document.body,
  );
}

function RequestFields({ issuer, returnUrl }: InvoiceRequest) {
  const fields = {
    companyName: issuer?.companyName,
    consumptionStatus: issuer?.consumptionStatus,
    registrationNumber: issuer?.registrationNumber,
    returnUrl,
  };
  return (
    <dl style={styles.fields}>
      {Object.entries(fields).map(([name, value]) => (
        <div key={name}>
          <dt style={styles.fieldName}>{name}</dt>
          <dd style={styles.fieldValue}>{value ?? '(not passed)'}</dd>
        </div>
      ))}
    </dl>
  );
}

/** Stands in for the invoicing app and for its store page. Kijitsu is in the background while either shows. */
export function FakeInvoiceApp({ services }: { services: FakeServices }) {
  const { incomingLinks, lifecycle, linkOpener, platform } = services;
  const [url, setUrl] = useState<string | null>(null);

  useEffect(
    () =>
      linkOpener.addOpenListener(openedUrl => {
        const isStoreUrl = Object.values(getStoreUrls(platform)).includes(
          openedUrl,
        );
        if (isStoreUrl || parseInvoiceUrl(openedUrl)) {
          lifecycle.enterBackground();
          setUrl(openedUrl);
        }
      }),
    [lifecycle, linkOpener, platform],
  );

  function switchBack() {
    setUrl(null);
    lifecycle.enterForeground();
  }

  function sendLink(returnUrl: string) {
    incomingLinks.sendUrl(returnUrl);
    switchBack();
  }

  if (url === null) {
    return null;
  }
  const request = parseInvoiceUrl(url);
  return request ? (
    <AppFrame
      title="Stand-in invoicing app"
      url={url}
      onSwitchBack={switchBack}
    >
      <RequestFields {...request} />
      <ActionButton
        label="Return: created"
        onClick={() => sendLink(createReturnUrl(request.returnUrl, 'created'))}
      />
      <ActionButton
        label="Return: cancelled"
        onClick={() =>
          sendLink(createReturnUrl(request.returnUrl, 'cancelled'))
        }
      />
      <ActionButton
        label="Return: malformed link"
        onClick={() => sendLink(`${request.returnUrl}?result=%`)}
      />
    </AppFrame>
  ) : (
    <AppFrame title="Stand-in app store" url={url} onSwitchBack={switchBack}>
      <p style={styles.fields}>{publisher.invoiceApp.searchName}</p>
      <ActionButton
        label="Install and switch back"
        onClick={() => {
          linkOpener.installInvoiceApp();
          switchBack();
        }}
      />
    </AppFrame>
  );
}

const styles = {
  frame: {
    position: 'fixed',
    inset: 0,
    // react-native-web gives a Modal 9999.
    zIndex: 10_000,
    overflowY: 'auto',
    background: lightColors.background,
    color: lightColors.text,
    font: `15px/1.5 ${fontFamilies.regular}, sans-serif`,
    overflowWrap: 'anywhere',
  },
  title: {
    margin: 0,
    padding: 16,
    background: lightColors.accent,
    font: `17px/1.5 ${fontFamilies.bold}, sans-serif`,
  },
  content: { display: 'grid', gap: 8, padding: 16 },
  fields: {
    display: 'grid',
    gap: 8,
    margin: '0 0 8px',
    padding: 12,
    border: `1px solid ${lightColors.border}`,
    borderRadius: 8,
    background: lightColors.surface,
  },
  fieldName: { color: lightColors.textSecondary, fontSize: 12 },
  fieldValue: { margin: 0, fontFamily: fontFamilies.bold },
  button: {
    minHeight: 44,
    border: `1px solid ${lightColors.text}`,
    borderRadius: 8,
    background: lightColors.surface,
    color: 'inherit',
    font: 'inherit',
    cursor: 'pointer',
  },
  url: { marginTop: 8, color: lightColors.textSecondary, fontSize: 11 },
} satisfies Record<string, CSSProperties>;

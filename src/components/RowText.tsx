import { AppText } from './AppText';
import { Fill } from './Row';

interface RowTextProps {
  title: string;
  subtitle?: string;
  isTitleBold?: boolean;
}

/** The title and subtitle that take the remaining width of a row. */
export function RowText({ title, subtitle, isTitleBold }: RowTextProps) {
  return (
    <Fill>
      <AppText size="row" isBold={isTitleBold}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText size="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </Fill>
  );
}

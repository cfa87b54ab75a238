import { AppText } from '../base/AppText';
import { Column } from '../base/Stack';

/** A field's label above its input, and its error or `hint` below. */
export function FieldFrame({ label, hint, errorMessage, flex, children }) {
  return (
    <Column gap="xs" flex={flex}>
      <Column gap="sm">
        <AppText variant="label">{label}</AppText>
        {children}
      </Column>
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
        >
          {errorMessage}
        </AppText>
      ) : (
        Boolean(hint) && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

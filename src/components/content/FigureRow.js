import { AppText } from '../base/AppText';
import { FigureText } from '../base/FigureText';
import { Column, Row } from '../base/Stack';

/** Labelled figures side by side. `figures` is a list of `{ label, value, color? }`. */
export function FigureRow({ figures }) {
  return (
    <Row align="flex-end">
      {figures.map(({ label, value, color }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          flex={1}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <FigureText
            variant="figure"
            color={color}
            siblingTexts={figures.map(figure => figure.value)}
          >
            {value}
          </FigureText>
        </Column>
      ))}
    </Row>
  );
}

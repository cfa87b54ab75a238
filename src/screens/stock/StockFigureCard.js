import { AppText, FigureText, GradientCard, Row } from '../../components';
import { layout } from '../../constants/layout';

export const FIGURE_CARD_HEIGHT = 124;

/** A screen's main figure between its label and a caption. */
export function StockFigureCard({ label, figure, caption, badge }) {
  return (
    <GradientCard role="group" aria-label={label} gap="xs">
      <Row>
        <AppText variant="bodyStrong" color="onFill" style={layout.fill}>
          {label}
        </AppText>
        {badge}
      </Row>
      <FigureText color="onFill">{figure}</FigureText>
      <AppText variant="caption" color="onFill">
        {caption}
      </AppText>
    </GradientCard>
  );
}

import { AppText, Card } from '../../components';

/** Stands in for an empty list on a screen that has other content. */
export function MessageCard({ message }) {
  return (
    <Card>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Card>
  );
}

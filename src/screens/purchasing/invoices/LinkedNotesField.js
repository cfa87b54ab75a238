import { useTranslation } from 'react-i18next';

import {
  InfoCircleIcon,
  StopIcon,
  TickSquareIcon,
} from '../../../assets/icons';
import {
  Icon,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
} from '../../../components';
import { useDayText, useField, useFormatter } from '../../../hooks';
import { joinDetails } from '../../../utils/text';

/** The supplier's uninvoiced `notes`. All are linked except the form's `unlinkedNoteIds`. */
export function LinkedNotesField({ form, notes }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDay = useDayText();
  const { field } = useField({
    form,
    name: 'unlinkedNoteIds',
    isOptional: true,
  });
  const unlinkedIds = field.value;
  const areAllLinked = notes.every(({ id }) => !unlinkedIds.includes(id));

  if (notes.length === 0) {
    return (
      <Notice
        tone="blue"
        icon={InfoCircleIcon}
        message={t('purchasing.noNotesToLink')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('purchasing.tabs.notes')}
        actionTitle={
          areAllLinked ? t('purchasing.selectNone') : t('purchasing.selectAll')
        }
        onAction={() =>
          field.onChange(areAllLinked ? notes.map(({ id }) => id) : [])
        }
      />
      <ListCard>
        {notes.map(note => {
          const isLinked = !unlinkedIds.includes(note.id);
          return (
            <ListRow
              key={note.id}
              role="checkbox"
              aria-checked={isLinked}
              leading={
                <Icon
                  icon={isLinked ? TickSquareIcon : StopIcon}
                  color={isLinked ? 'primary' : 'muted'}
                  size={24}
                  variant={isLinked ? 'Bold' : 'Linear'}
                />
              }
              title={note.number}
              subtitle={joinDetails(
                formatDay(note.date),
                t('purchasing.lineCount', { count: note.lines.length }),
              )}
              value={formatMoney(note.total)}
              onPress={() =>
                field.onChange(
                  isLinked
                    ? [...unlinkedIds, note.id]
                    : unlinkedIds.filter(id => id !== note.id),
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}

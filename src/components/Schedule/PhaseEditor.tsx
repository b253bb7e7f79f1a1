import { range } from 'es-toolkit/math';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { EditorControl } from '../../forms/editorForm';
import type { Phases } from '../../hooks/editor/usePhases';
import type { LocalDate } from '../../types/primitive.type';
import { MAX_PHASE_COUNT } from '../../types/schedule.type';
import { LinkButton } from '../Controls/LinkButton';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { PhaseDurationFields } from './DurationFields';
import { PhaseFields } from './PhaseFields';
import { PhaseRow } from './PhaseRow';
import { PhasePreview } from './SchedulePreview';

export function AddPhaseRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={<Icon name="plus" />}
      title="Then change to…"
      titleColor="action"
      trailing={null}
      onPress={onPress}
    />
  );
}

interface PhaseEditorProps {
  control: EditorControl;
  phases: Phases;
  today: LocalDate;
}

/** A schedule with several phases: one row each, and below them the fields of the open ones. */
export function PhaseEditor({
  control,
  phases,
  today,
}: PhaseEditorProps): ReactElement {
  const unitLabel = useWatch({ control, name: 'content.servingUnitLabel' });
  const { schedule, periods, phaseCount, openIndexes } = phases;

  /** The last phase has no duration, so it shows that of the preceding phase unless that phase is open. */
  const renderDuration = (index: number): ReactNode => {
    if (index < phaseCount - 1) {
      return (
        <PhaseDurationFields
          control={control}
          phaseIndex={index}
          label="Lasts"
        />
      );
    }
    return (
      !openIndexes.includes(index - 1) && (
        <PhaseDurationFields
          control={control}
          phaseIndex={index - 1}
          label="Starts after"
        />
      )
    );
  };

  return (
    <>
      <Section title="Schedule">
        <CardList>
          {range(phaseCount).map(index => {
            const isOpen = openIndexes.includes(index);
            return (
              <PhaseRow
                key={index}
                phaseIndex={index}
                period={periods[index]}
                unitLabel={unitLabel}
                today={today}
                isEmphasized={isOpen || openIndexes.length === 0}
                aria-expanded={isOpen}
                trailing={
                  <Icon
                    name={isOpen ? 'chevron-up' : 'chevron-down'}
                    color="textSecondary"
                  />
                }
                onPress={() => phases.togglePhase(index)}
              />
            );
          })}
          {phaseCount < MAX_PHASE_COUNT && (
            <AddPhaseRow onPress={phases.addPhase} />
          )}
        </CardList>
      </Section>
      {openIndexes.map(index => (
        <Fragment key={index}>
          <PhaseFields control={control} phaseIndex={index}>
            {renderDuration(index)}
          </PhaseFields>
          <LinkButton
            label={`Remove phase ${index + 1}`}
            color="danger"
            onPress={() => phases.deletePhase(index)}
          />
        </Fragment>
      ))}
      {schedule && (
        <PhasePreview schedule={schedule} today={today} unitLabel={unitLabel} />
      )}
    </>
  );
}

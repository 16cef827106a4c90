// Everything that can be typed about one stop.

import { Checkbox, NumberInput, TextInput } from '@mantine/core';
import { unitOf } from '../../components/unitOf';
import { MAX_PASTED_LENGTH } from '../../helpers/coordinates';
import { isAtWorkplace, pointOf, type StopDraft } from './routeDraft';
import classes from './StopList.module.css';
import type { RouteForm } from './useRouteForm';
import type { StopEditing } from './useStopEditing';

const NO_PLACE = 'Paste a place such as 52.5163, 13.3777';
const LINK_WITHOUT_PLACE =
  'This link holds no coordinates. Open it, and paste the full address from the browser’s bar.';

export interface StopFieldsProps {
  form: RouteForm;
  editing: StopEditing;
  stop: StopDraft;
  index: number;
}

export function StopFields({ form, editing, stop, index }: StopFieldsProps) {
  const path = `stops.${index}`;
  const point = pointOf(stop);
  const isEmptyLink = !point && /:\/\/|goo\.gl/.test(stop.coordinates);

  function tidyCoordinates() {
    if (!point) return;
    editing.place(index, point);
    editing.frameAll();
  }

  return (
    <div
      role="group"
      aria-label={`Stop ${index + 1}`}
      className={classes.fields}
      onFocus={() => editing.open(stop.key)}
    >
      <TextInput
        label="Stop name"
        autoComplete="off"
        autoFocus={index > 0 && !stop.name && editing.openKey === stop.key}
        {...form.getInputProps(`${path}.name`)}
      />
      <NumberInput
        label="After departure"
        {...unitOf('min')}
        {...form.getInputProps(`${path}.offsetMin`)}
      />
      <TextInput
        label="Coordinates"
        placeholder="Latitude, longitude or a map link"
        autoComplete="off"
        maxLength={MAX_PASTED_LENGTH}
        value={stop.coordinates}
        error={
          isEmptyLink
            ? LINK_WITHOUT_PLACE
            : form.errors[`${path}.lat`] && NO_PLACE
        }
        onChange={event =>
          editing.setCoordinates(index, event.currentTarget.value)
        }
        onBlur={tidyCoordinates}
      />
      <TextInput
        label="Meeting point (optional)"
        placeholder="Where exactly to wait"
        autoComplete="off"
        {...form.getInputProps(`${path}.meetingPoint`)}
      />
      {form.values.stops.length > 1 && (
        <Checkbox
          label="This stop is at the workplace"
          py={4}
          checked={isAtWorkplace(form.values, stop)}
          onChange={event =>
            form.setFieldValue(
              `${path}.atWorkplace`,
              event.currentTarget.checked
            )
          }
        />
      )}
    </div>
  );
}

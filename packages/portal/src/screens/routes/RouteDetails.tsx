// A route's name, and its direction while it is new or its return once saved.

import { Input, SegmentedControl, SimpleGrid, TextInput } from '@mantine/core';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { oppositeOf } from '@shiftline/shared/rules/directions';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Panel } from '../../components/Panel';
import { RoutePicker } from '../pickers/RoutePicker';
import type { RouteForm } from './useRouteForm';

const DIRECTIONS = directionSchema.options.map(value => ({
  value,
  label: DIRECTION_NAMES[value],
}));

interface RouteDetailsProps {
  form: RouteForm;
  isNew: boolean;
}

export function RouteDetails({ form, isNew }: RouteDetailsProps) {
  const back = oppositeOf(form.values.direction);
  return (
    <Panel>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          label="Route name"
          placeholder="Such as North line"
          autoComplete="off"
          autoFocus={isNew}
          {...form.getInputProps('name')}
        />
        {isNew ? (
          <Input.Wrapper label="Direction" labelElement="div">
            <SegmentedControl
              aria-label="Direction"
              fullWidth
              data={DIRECTIONS}
              value={form.values.direction}
              onChange={direction => form.setFieldValue('direction', direction)}
            />
          </Input.Wrapper>
        ) : (
          <RoutePicker
            label={`Return route, ${DIRECTION_NAMES[back].toLowerCase()}`}
            placeholder="None"
            clearable
            direction={back}
            {...form.getInputProps('pairedRouteId')}
          />
        )}
      </SimpleGrid>
    </Panel>
  );
}

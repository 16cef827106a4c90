// The Mantine theme: sizes and default props. Colours are in cssVariables.ts.

import {
  colorsTuple,
  createTheme,
  rem,
  type OptionsFilter,
} from '@mantine/core';
import { lightPalette, radius, space } from '@shiftline/shared/look/tokens';
import { searchFor } from '@shiftline/shared/rules/search';

/** Each is also a Mantine colour: `color="bad"`, `c="warning"`. */
export type Tone = 'accent' | 'good' | 'warning' | 'bad' | 'neutral';

const heading = (size: number) => ({ fontSize: rem(size), lineHeight: '1.25' });

const searchOptions: OptionsFilter = ({ options, search }) => {
  const isFound = searchFor(search);
  return options.flatMap<(typeof options)[number]>(option => {
    if (!('group' in option)) return isFound(option.label) ? option : [];
    return {
      ...option,
      items: option.items.filter(({ label }) => isFound(label)),
    };
  });
};

export const theme = createTheme({
  fontFamily: "'Inter Variable', system-ui, sans-serif",
  fontSizes: {
    xs: rem(13),
    sm: rem(14),
    md: rem(15),
    lg: rem(17),
    xl: rem(22),
  },
  headings: {
    fontWeight: '700',
    sizes: { h1: heading(22), h2: heading(17), h3: heading(15) },
  },
  spacing: {
    xs: rem(space.sm),
    sm: rem(space.md),
    md: rem(space.lg),
    lg: rem(space.xl),
    xl: rem(space.xxl),
  },
  radius: {
    xs: rem(5),
    sm: rem(radius.sm),
    md: rem(radius.md),
    lg: rem(radius.lg),
    xl: rem(radius.xl),
  },
  defaultRadius: 'md',
  colors: {
    accent: colorsTuple(lightPalette.accentFill),
    good: colorsTuple(lightPalette.good),
    warning: colorsTuple(lightPalette.warning),
    bad: colorsTuple(lightPalette.bad),
    neutral: colorsTuple(lightPalette.muted),
  } satisfies Record<Tone, unknown>,
  primaryColor: 'accent',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: {
      defaultProps: { variant: 'subtle', color: 'neutral', size: 44 },
    },
    Autocomplete: {
      defaultProps: {
        comboboxProps: { shadow: 'md', offset: 4 },
        filter: searchOptions,
      },
    },
    Checkbox: { defaultProps: { radius: 'xs' } },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
    Menu: {
      defaultProps: {
        shadow: 'md',
        position: 'bottom-end',
        withInitialFocusPlaceholder: false,
      },
    },
    MultiSelect: {
      defaultProps: { comboboxProps: { shadow: 'md', offset: 4 } },
      styles: { input: { display: 'grid', alignItems: 'center' } },
    },
    // A point or a minus is kept for the form to refuse. Dropped, 7.5 would be 75.
    NumberInput: { defaultProps: { hideControls: true } },
    Paper: { defaultProps: { radius: 'lg' } },
    SegmentedControl: { defaultProps: { withItemsBorders: false } },
    Select: {
      defaultProps: {
        allowDeselect: false,
        checkIconPosition: 'right',
        clearSectionMode: 'clear',
        clearButtonProps: { 'aria-label': 'Clear' },
        comboboxProps: { shadow: 'md', offset: 4 },
        filter: searchOptions,
        openOnFocus: false,
        withScrollArea: false,
      },
    },
    Textarea: { defaultProps: { autosize: true, maxRows: 10 } },
  },
});

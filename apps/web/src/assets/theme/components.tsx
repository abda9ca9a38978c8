import type { MantineThemeComponents } from '@mantine/core';

import classes from './components.module.css';

const fullSize = { defaultProps: { size: 'md' } };
const list = {
  defaultProps: {
    size: 'md',
    checkIconPosition: 'right',
    // A screen reader reads only the options of a list.
    nothingFoundMessage: (
      <span aria-disabled role="option">
        Nothing matches
      </span>
    ),
    comboboxProps: { shadow: 'md', keepMounted: false },
  },
};

/** How Mantine's components look in Rigseat, so that a page seldom needs to style one. */
export const components: MantineThemeComponents = {
  Anchor: { defaultProps: { fw: 600 } },
  Button: { defaultProps: { size: 'md', radius: 'lg' }, classNames: { root: classes.button } },
  Card: { defaultProps: { radius: 'lg', padding: 'lg', shadow: 'sm' } },
  Checkbox: { defaultProps: { size: 'md', radius: 'sm' }, classNames: { input: classes.tickBox } },
  Input: { classNames: { wrapper: classes.inputBox, input: classes.input } },
  InputWrapper: {
    defaultProps: { size: 'md', inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: { label: classes.label, description: classes.hint, error: classes.hint },
  },
  Menu: {
    defaultProps: { shadow: 'md', position: 'bottom-end', withInitialFocusPlaceholder: false },
    classNames: { item: classes.menuItem },
  },
  MultiSelect: { ...list, classNames: { pill: classes.chosen } },
  NativeSelect: fullSize,
  NumberInput: fullSize,
  PasswordInput: fullSize,
  Radio: { ...fullSize, classNames: { radio: classes.tickBox } },
  SegmentedControl: {
    defaultProps: { size: 'md', radius: 'lg', color: 'accent', withItemsBorders: false },
    classNames: { root: classes.segments },
  },
  Select: list,
  Skeleton: { defaultProps: { radius: 'lg' }, classNames: { root: classes.skeleton } },
  Switch: {
    defaultProps: { size: 'md', withThumbIndicator: false },
    classNames: { track: classes.switchTrack },
  },
  Table: {
    defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md', fz: 'md' },
    classNames: { thead: classes.tableHead },
  },
  Textarea: fullSize,
  TextInput: fullSize,
};

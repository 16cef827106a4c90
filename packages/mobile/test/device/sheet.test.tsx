// The map's sheet, when its library opens it and when it leaves it off screen.

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DraggableSheet } from '../../src/components/DraggableSheet';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../src/i18n/i18n';
import { pass, tap } from '../support/phone';

async function show(hasRoom = true) {
  const onCollapse = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <DraggableSheet
        low={90}
        open={400}
        collapsed={false}
        {...{ hasRoom, onCollapse }}
      >
        <Text>Market Square</Text>
      </DraggableSheet>
    </I18nextProvider>
  );
  await pass(1000);
  return onCollapse;
}

test('a sheet that opens is left alone', async () => {
  await show();
  expect(screen.getByText('Market Square')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a sheet that has room and never moves gives way to a panel', async () => {
  const library = jest.requireMock('@gorhom/bottom-sheet');
  const stuck = jest.spyOn(library, 'default').mockReturnValue(null);
  await show(false);
  expect(screen.queryByText('Market Square')).toBeNull();

  const onCollapse = await show();
  expect(screen.getByText('Market Square')).toBeOnTheScreen();
  await tap('Details');
  expect(onCollapse).toHaveBeenCalledWith(true);
  stuck.mockRestore();
});

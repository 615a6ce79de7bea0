import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Modal, TextInput } from 'react-native';
import { Button, Dialog, SearchBox, Text, toast } from '..';
import { FormDialog, TextField, useForm } from '../../forms';
import { useViewer, ViewerContext } from '../../session';
import { renderPart } from '../../testing/renderPart';

function NoteDialog({ onClose }) {
  const form = useForm({ defaults: { note: '' }, onSubmit: () => {} });
  return (
    <FormDialog title="Note" form={form} onClose={onClose}>
      <TextField form={form} name="note" label="Text" />
    </FormDialog>
  );
}

function Screen({ children }) {
  const [open, setOpen] = useState();
  const close = () => setOpen(undefined);
  return (
    <>
      <Button label="Open menu" onPress={() => setOpen('menu')} />
      <Button label="Open note" onPress={() => setOpen('note')} />
      {open === 'menu' && (
        <Dialog title="Menu" onClose={close}>
          <Button label="Write a note" onPress={() => setOpen('note')} />
          {children}
        </Dialog>
      )}
      {open === 'note' && <NoteDialog onClose={close} />}
    </>
  );
}

const waitForScreen = () => act(() => jest.advanceTimersByTimeAsync(100));
const headingsInReach = () =>
  screen.queryAllByRole('heading').map((heading) => heading.findByType(Text).props.children);
const backHandlers = new Set();

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
}

async function pressBack() {
  let isTaken;
  await act(async () => (isTaken = [...backHandlers].reverse().some((handler) => handler())));
  await waitForScreen();
  return isTaken;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});
afterEach(() => jest.restoreAllMocks());

test('one dialog follows another, and Discard closes two, with no native modal', async () => {
  renderPart(<Screen />);
  await press('Open menu');
  await press('Write a note');
  expect(headingsInReach()).toEqual(['Note']);
  fireEvent.changeText(screen.getByLabelText('Text'), 'Towel');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Towel');
  await press('Close');
  await press('Discard');
  expect(screen.queryAllByTestId('dialog', { includeHiddenElements: true })).toEqual([]);
  await press('Open menu');
  expect(headingsInReach()).toEqual(['Menu']);
});

test('only the top dialog is in reach, and Back and the escape gesture close only that one', async () => {
  renderPart(<Screen />);
  await press('Open note');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Towel');
  expect(await pressBack()).toBe(true);
  expect(headingsInReach()).toEqual([expect.stringContaining('Discard')]);
  for (const label of ['Open note', 'Save']) {
    expect(screen.queryByLabelText(label)).toBeNull();
    expect(screen.getByLabelText(label, { includeHiddenElements: true })).toHaveProp('focusable', false);
  }
  act(() => toast('Saved'));
  expect(screen.getAllByText('Saved')).toHaveLength(1);

  await pressBack();
  expect(headingsInReach()).toEqual(['Note']);
  fireEvent.changeText(screen.getByLabelText('Text'), '');
  fireEvent(screen.getByTestId('dialog'), 'accessibilityEscape');
  await waitForScreen();
  expect(screen.getByLabelText('Open note')).toHaveProp('focusable', true);
  expect(await pressBack()).toBe(false);
});

test('a screen reader goes to the title, and back to the button that opened it', async () => {
  const read = [];
  jest
    .spyOn(AccessibilityInfo, 'sendAccessibilityEvent')
    .mockImplementation(({ props }) => read.push(props.accessibilityLabel ?? props.role));
  renderPart(<Screen />);
  await press('Open menu');
  fireEvent(screen.getByTestId('dialog'), 'layout');
  await press('Close');
  expect(read).toEqual(['heading', 'Open menu']);
});

test('a dialog’s content knows who is signed in, and a crash in it leaves the way out', async () => {
  const Role = () => <Text>{useViewer().role}</Text>;
  const as = (viewer) => (
    <ViewerContext value={viewer}>
      <Screen>
        <Role />
      </Screen>
    </ViewerContext>
  );
  renderPart(as({ role: 'operator' }));
  await press('Open menu');
  expect(screen.getByText('operator')).toBeOnTheScreen();

  jest.spyOn(console, 'error').mockImplementation(() => {});
  screen.rerender(as(undefined));
  await press('Close');
  expect(headingsInReach()).toEqual([]);
});

test('a field never falls back to its old text while its owner’s update crosses the portal', async () => {
  function Search() {
    const [text, setText] = useState('ㅎ');
    return (
      <Dialog
        title="Find"
        onClose={() => {}}
        header={<SearchBox label="Name" value={text} onChange={setText} />}
      />
    );
  }
  renderPart(<Search />);
  const drawn = [];
  const draw = TextInput.prototype.render;
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    drawn.push(this.props.value);
    return draw.call(this);
  });
  // The real field draws again with the key, and is reset to whatever value it then has.
  act(() => {
    screen.UNSAFE_getByType(TextInput).instance.forceUpdate();
    screen.getByLabelText('Name').props.onChangeText('하');
  });
  await waitForScreen();
  expect(new Set(drawn)).toEqual(new Set(['하']));
});

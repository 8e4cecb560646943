import { fakeServices } from '@chalkpack/test/fakes/services';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function open(tool: RegExp, services = fakeServices()) {
  await renderApp({ services, settings: { lastTab: 'MathTab' } });
  await press(tool);
  return services;
}

function tap(...labels: string[]) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
}

test('the solver points at a mistake, shows steps and saves them as a note', async () => {
  const services = await open(/Solver/);
  await type('Problem', '2^(1/2');
  await screen.findByText('A closing ) is missing.');
  await type('Problem', '2^(1/2) × (1/2)');
  tap('squared');
  await screen.findByText('A power of 1/2 means a root');

  await press('Save as a note');
  await press(/Science/);
  await waitFor(async () => {
    const [note] = (await stored(services)).notes;
    expect(note?.body).toContain('Answer: √2/4 ≈ 0.3536');
  });
});

test('the calculator carries an exact Ans, copies all digits and keeps a history', async () => {
  const copyText = jest.fn(async () => {});
  const services = await open(/Calculator/, { ...fakeServices(), copyText });
  tap('1', 'divided by', '3', '3', 'Backspace', 'equals');
  await press('Copy result');
  expect(copyText).toHaveBeenCalledWith(`0.${'3'.repeat(30)}`);

  tap('times', '3', 'equals', 'equals');
  expect(screen.getByLabelText('Calculation')).toHaveDisplayValue('Ans×3');
  await waitFor(async () => {
    expect((await stored(services)).calculations.slice(1)).toMatchObject([{ digits: '1' }]);
  });
  tap('divided by', '0', 'equals');
  expect(screen.getByText('Undefined')).toBeOnTheScreen();

  tap('History');
  fireEvent.press(screen.getByText('1÷3'));
  expect(await screen.findByLabelText('Calculation')).toHaveDisplayValue('1÷3');
  tap('History');
  fireEvent.press(screen.getByText('Clear history'));
  fireEvent.press(screen.getByText('Clear history'));
  await waitFor(async () => expect((await stored(services)).calculations).toEqual([]));
});

test('a formula names a bad value, says when nothing fits, and gives every root', async () => {
  await open(/Formulas/);
  await type('Search formulas', 'quadratic');
  await press(/Quadratic equation/);
  await type('Number before x²', '1');
  await type('Number before x', '-5');
  for (const [constant, shown] of [
    ['6 +', 'A number is missing after “+”.'],
    ['7', 'No real solution.'],
    ['6', 'x = 2'],
  ] as const) {
    await type('Constant', constant);
    fireEvent.press(screen.getByText('Solve'));
    expect(screen.getByText(shown)).toBeOnTheScreen();
  }
  expect(screen.getByText('x = 3')).toBeOnTheScreen();
});

test('a graph can be traced and moved with buttons alone', async () => {
  await open(/Graph/);
  await type('Expression 1', '1/x');
  tap('Trace graph 1');
  expect(screen.getByText('(0, Undefined)')).toBeOnTheScreen();
  tap('Trace right');
  expect(await screen.findByText('(0.2, 5)')).toBeOnTheScreen();
  tap('Stop tracing', 'Zoom out', 'Look right');
  expect(screen.getByLabelText(/x from −5.4 to 16.6/)).toBeOnTheScreen();

  await type('Expression 1', 'sin x');
  tap('Angle mode: RAD');
  fireEvent.press(screen.getByText('DEG'));
  expect(screen.getByLabelText(/x from −440 to 440/)).toBeOnTheScreen();
});

test('an example becomes a saved program once changed, runs, and can be deleted', async () => {
  const services = await open(/Programs/);
  await press(/Celsius to Fahrenheit/);
  await type('Name', 'Fever');
  await type('Name', '');
  expect(screen.getByText('Give the program a name.')).toBeOnTheScreen();
  await waitFor(async () => {
    expect((await stored(services)).calcPrograms).toMatchObject([{ name: 'Fever', inputs: ['c'] }]);
  });

  await press('Run');
  await type('Celsius', '37');
  tap('Enter');
  await screen.findByText(/37 °C is 98.6 °F/);
  await press('Back');
  await press('Delete program');
  await press('Delete');
  await screen.findByText('No programs yet');
});

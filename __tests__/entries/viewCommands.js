// Importing this file records the commands that the app sends to native views.
const mockDispatchCommand = jest.fn();

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: mockDispatchCommand,
}));

beforeEach(() => {
  mockDispatchCommand.mockClear();
});

/** The name of each command in the current test, such as 'blur'. */
export const listViewCommands = () =>
  mockDispatchCommand.mock.calls.map(([_view, name]) => name);

// Android's pickers are native dialogs, which here stay open until the test answers for them.
for (const picker of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({
    __esModule: true,
    default: { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() },
  }));
}

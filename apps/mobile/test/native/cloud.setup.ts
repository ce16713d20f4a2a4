beforeEach(() => {
  // Loaded late, so that the app's modules meet the mocks of every other set-up file.
  jest.requireActual("./phone-cloud").resetPhoneCloud();
});

// The functions logger keeps references to the console's methods, so the spies precede its import.
const consoleSpies = ['debug', 'info', 'log', 'warn', 'error'].map((method) =>
  jest.spyOn(console, method).mockImplementation(),
);
const {
  createPatient,
  createSignInServer,
  generateEmail,
  getAuthorizationCode,
} = require('./support/signInServer');

beforeEach(() => jest.clearAllMocks());

function listLogEntries() {
  return consoleSpies.flatMap((spy) => spy.mock.calls).map(([line]) => JSON.parse(line));
}

test('a successful registration logs nothing', async () => {
  const { flow, code } = await createSignInServer().startRegistration(generateEmail());
  const redirect = await flow.submitForm('continue', { code });
  expect((await flow.exchangeCode(getAuthorizationCode(redirect))).status).toBe(200);
  expect(listLogEntries()).toEqual([]);
});

test('a failure is logged without the address or code that its error quotes', async () => {
  const sendMail = async (address, { subject }) => {
    const error = new Error(`550 ${address} rejected: ${subject}`);
    throw Object.assign(error, { code: 'EENVELOPE', responseCode: 550, rejected: [address] });
  };
  await createSignInServer({ mailer: { sendMail } }).startSignIn((await createPatient()).email);
  expect(listLogEntries()).toEqual([
    {
      severity: 'ERROR',
      message: 'Sending the sign-in code failed',
      error: { name: 'Error', code: 'EENVELOPE', responseCode: 550 },
    },
  ]);
});

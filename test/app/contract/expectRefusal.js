/* eslint-env jest */

export const expectRefusal = (call, status, details) =>
  expect(call).rejects.toMatchObject({ status, message: expect.any(String), ...details });

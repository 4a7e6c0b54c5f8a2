import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/testServices';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/lib/store/runtime';

import { useCodeForm } from './useSignInForms';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a new code can be requested once every 30 seconds', async () => {
  const requestCode = jest.fn(async () => {});
  const runtime = createRuntime(createTestServices({ requestCode }));
  const queryClient = new QueryClient();
  const { result } = renderHook(() => useCodeForm('breeder@example.com', jest.fn()), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });
  expect(result.current.canResend).toBe(false);

  act(() => jest.advanceTimersByTime(30_000));
  expect(result.current.canResend).toBe(true);

  await act(() => result.current.resend.mutateAsync());
  expect(requestCode).toHaveBeenCalledWith('breeder@example.com');
  expect(result.current.canResend).toBe(false);
});

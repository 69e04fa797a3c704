import { createTextSchema, loginRequestSchema } from '@amberlane/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { CarFront } from 'lucide-react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Brand } from '../../components/Brand';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Fields';
import { Notice } from '../../components/Notice';
import { signIn } from '../../services/auth';

const formSchema = loginRequestSchema.extend({
  identifier: createTextSchema(100).min(1, 'Enter your username'),
});

const ROAD_PATH = 'M-900 370H270a65 65 0 0 0 0-130H210a65 65 0 0 1 0-130H450';

function RoadIllustration(): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox="0 0 600 420"
      fill="none"
      strokeLinecap="round"
      className="-mx-12 my-auto min-h-0 overflow-visible max-lg:hidden"
    >
      <circle cx="450" cy="110" r="110" className="fill-primaryTint" />
      <circle cx="450" cy="110" r="72" className="fill-primaryTint" />
      <path d={ROAD_PATH} strokeWidth="56" className="stroke-surface" />
      <path d={ROAD_PATH} strokeWidth="4" strokeDasharray="16 20" className="stroke-primary" />
      <circle cx="450" cy="110" r="40" className="fill-primary" />
      <CarFront x="430" y="90" size="40" className="text-onPrimary" />
    </svg>
  );
}

export function SignInPage(): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submitForm = handleSubmit((request) =>
    signIn(request).catch(({ message }: Error) => setError('root', { message })),
  );

  return (
    <div className="grid min-h-dvh grid-rows-[auto_1fr] lg:grid-cols-2 lg:grid-rows-1">
      <title>Sign in · Amberlane Office</title>
      <header className="flex flex-col gap-8 overflow-hidden bg-sidebar p-5 text-text scheme-dark lg:max-h-dvh lg:p-12">
        <Brand />
        <RoadIllustration />
        <p className="text-4xl/tight font-extrabold tracking-tight max-lg:hidden">
          Every driver, trip and bill, <span className="block text-primary">from one desk.</span>
        </p>
      </header>
      <main className="grid justify-items-center px-5 py-10 lg:items-center">
        <form noValidate onSubmit={submitForm} className="flex w-full max-w-sm flex-col gap-4">
          <div className="mb-2">
            <h1 className="text-title">Sign in</h1>
            <p className="text-muted">For the office. Drivers use the Amberlane phone app.</p>
          </div>
          <TextField
            control={control}
            name="identifier"
            label="Username"
            autoComplete="username"
            autoCapitalize="none"
            autoFocus
          />
          <TextField
            control={control}
            name="password"
            label="Password"
            type="password"
            autoComplete="current-password"
          />
          {formState.errors.root && <Notice tone="error">{formState.errors.root.message}</Notice>}
          <Button
            type="submit"
            variant="primary"
            size="large"
            className="mt-2"
            isBusy={formState.isSubmitting}
          >
            Sign in
          </Button>
          <p className="text-caption text-muted">
            Forgot your password? Whoever runs your Amberlane server can set a new one.
          </p>
        </form>
      </main>
    </div>
  );
}

import type { ReactElement } from 'react';
import logoUrl from '../../driver/assets/logo.svg';
import { Brand } from './components/Brand';
import { LoadError } from './components/QueryView';
import { AccountContext, useAccountQuery, useIsSignedIn } from './hooks/useAccount';
import { Layout } from './layout/Layout';
import { SignInPage } from './pages/auth/SignInPage';

function SignedInApp(): ReactElement {
  const query = useAccountQuery();

  if (query.data) {
    return (
      <AccountContext value={query.data}>
        <Layout />
      </AccountContext>
    );
  }
  return (
    <main className="grid min-h-dvh place-content-center justify-items-center gap-6 bg-sidebar p-5 text-text scheme-dark">
      <Brand />
      {query.isError ? (
        <LoadError query={query} />
      ) : (
        <p role="status" className="text-muted">
          Loading…
        </p>
      )}
    </main>
  );
}

export function App(): ReactElement {
  return (
    <>
      <link rel="icon" type="image/svg+xml" href={logoUrl} />
      {useIsSignedIn() ? <SignedInApp /> : <SignInPage />}
    </>
  );
}

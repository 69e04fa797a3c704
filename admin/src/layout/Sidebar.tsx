import type { TodayOverview } from '@amberlane/contracts/admin';
import {
  CarFront,
  ChartColumn,
  LayoutGrid,
  LogOut,
  ReceiptText,
  Route,
  ScrollText,
  Users,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { Brand } from '../components/Brand';
import { IconButton } from '../components/Button';
import { useAccount } from '../hooks/useAccount';
import { signOut } from '../services/auth';

export function Sidebar({ overview }: { overview?: TodayOverview }): ReactElement {
  const { dispatcher, salon } = useAccount();
  const links = [
    { path: '/', label: 'Today', icon: LayoutGrid, count: overview?.alerts.length },
    { path: '/trips', label: 'Trips', icon: Route },
    { path: '/bills', label: 'Bills', icon: ReceiptText, count: overview?.submittedExpenseCount },
    { path: '/drivers', label: 'Drivers', icon: Users },
    { path: '/vehicles', label: 'Vehicles', icon: CarFront },
    { path: '/reports', label: 'Reports', icon: ChartColumn },
    { path: '/log', label: 'Log', icon: ScrollText },
  ];

  return (
    <header className="grid grid-cols-[auto_minmax(0,1fr)] gap-2 bg-sidebar p-2 text-text scheme-dark lg:flex lg:flex-col lg:gap-4 lg:overflow-y-auto lg:px-4 lg:pt-6 lg:pb-0">
      <div className="self-center px-2 lg:mb-2 lg:self-start">
        <Brand />
      </div>
      <nav
        aria-label="Main"
        className="col-span-2 row-start-2 flex max-lg:overflow-x-auto lg:flex-col lg:gap-1"
      >
        {links.map(({ path, label, icon: Icon, count = 0 }) => (
          <NavLink
            key={path}
            to={path}
            className="group relative flex min-h-11 flex-auto items-center rounded-tile font-bold text-muted hover:bg-surface hover:text-text active:bg-raised aria-[current=page]:bg-primary aria-[current=page]:text-onPrimary max-lg:min-w-11 max-lg:justify-center max-lg:-outline-offset-2 max-md:flex-col max-md:py-1.5 max-md:text-xs md:gap-2 lg:gap-3 lg:px-3.5"
          >
            <Icon className="size-4.5" />
            {label}
            {count > 0 && (
              <span className="grid h-5 min-w-5 place-items-center rounded-full bg-primary px-1 text-xs text-onPrimary group-aria-[current=page]:bg-onPrimary group-aria-[current=page]:text-primary max-md:absolute max-md:top-0 max-md:right-0 lg:ml-auto lg:h-6 lg:min-w-6">
                {count}
                <span className="sr-only"> waiting</span>
              </span>
            )}
          </NavLink>
        ))}
      </nav>
      <div className="flex items-center gap-1 max-lg:text-right lg:mt-auto lg:pl-3.5">
        <div className="min-w-0 flex-1">
          <p className="truncate font-bold">{dispatcher.fullName}</p>
          <p className="truncate text-xs text-muted">{salon.name}</p>
        </div>
        <IconButton label="Sign out" icon={LogOut} onClick={signOut} />
      </div>
    </header>
  );
}

import type { ReactNode } from 'react';
import { NavLink, type To } from 'react-router';

import classes from './styles.module.css';

type Props = { label: string; tabs: { label: string; to: To }[] };

/** Links between the pages that share one entry of the menu. */
export function PageTabs({ label, tabs }: Props): ReactNode {
  return (
    <nav aria-label={label} className={`${classes.tabs} screen-only`}>
      {tabs.map((tab) => (
        <NavLink className={classes.tab} end key={tab.label} to={tab.to}>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}

// While this is mounted, the browser prints it in place of the page.

import type { ComponentProps } from 'react';
import { createPortal } from 'react-dom';
import classes from './Printout.module.css';

export const Printout = (paper: ComponentProps<'div'>) =>
  createPortal(
    <div className={classes.printout}>
      <div {...paper} />
    </div>,
    document.body
  );

import { ROUTES } from './routes';
import type { ScreenName } from './types';

export interface StackEntry {
  name: string;
  params?: object;
}

const enclosing = (path: string, screens: readonly ScreenName[]): ScreenName[] =>
  screens
    .filter((name) => path.startsWith(`${ROUTES[name].path}/`))
    .sort((a, b) => ROUTES[b].path.length - ROUTES[a].path.length);

function visitTo(name: ScreenName, known: object): StackEntry {
  const { path, inherits = [] } = ROUTES[name];
  const params = Object.entries(known).filter(
    ([param]) => path.split('/').includes(`:${param}`) || inherits.includes(param),
  );
  return params.length > 0 ? { name, params: Object.fromEntries(params) } : { name };
}

/** The screens that someone would have come through to reach this one, outermost first. */
export function ancestorsOf({ name, params = {} }: StackEntry, offered: readonly ScreenName[]): StackEntry[] {
  const { path, parents = enclosing(path, offered) } = ROUTES[name as ScreenName];
  const parent = parents.find((candidate) => offered.includes(candidate));
  return parent ? [...ancestorsOf({ name: parent, params }, offered), visitTo(parent, params)] : [];
}

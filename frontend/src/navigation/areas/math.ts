import { MathScreen } from '../../screens/math/MathScreen';
import { SolverScreen } from '../../screens/math/SolverScreen';

export const mathScreens = { Math: MathScreen, Solver: SolverScreen };

import { CHECKS } from './checks';
import { runSimulationCommand } from './command';

process.exitCode = runSimulationCommand(
  process.argv.slice(2),
  CHECKS,
  console.log,
);

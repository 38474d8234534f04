/** Returns `lesson` with every step's tolerance multiplied by `scale`. */
export function scaleTolerance(lesson, scale) {
  const steps = lesson.steps.map((step) => ({ ...step, tolerancePx: step.tolerancePx * scale }));
  return { ...lesson, steps };
}

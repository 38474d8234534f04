/** Added to the diagonal of the normal equations so that degenerate input has a finite solution. */
const RIDGE = 1e-9;

/** Returns the coefficients that minimise the squared error of `rows × coefficients = targets`. */
export function solveLeastSquares(rows, targets) {
  const size = rows[0].length;
  const matrix = rows[0].map(() => new Array(size + 1).fill(0));
  rows.forEach((row, rowIndex) => {
    for (let i = 0; i < size; i++) {
      for (let j = 0; j < size; j++) matrix[i][j] += row[i] * row[j];
      matrix[i][size] += row[i] * targets[rowIndex];
    }
  });

  // Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting.
  for (let pivot = 0; pivot < size; pivot++) {
    matrix[pivot][pivot] += RIDGE;
    for (let i = 0; i < size; i++) {
      if (i === pivot) continue;
      const factor = matrix[i][pivot] / matrix[pivot][pivot];
      for (let j = pivot; j <= size; j++) matrix[i][j] -= factor * matrix[pivot][j];
    }
  }
  return matrix.map((row, index) => row[size] / row[index]);
}

/** Fits a line to non-empty `values` by index. `change` is its rise from the first to the last. */
export function fitTrend(values) {
  const rows = values.map((_value, index) => [1, index / Math.max(1, values.length - 1)]);
  const [start, change] = solveLeastSquares(rows, values);
  const residuals = values.map((value, index) => value - start - change * rows[index][1]);
  return { change, end: start + change, residuals };
}

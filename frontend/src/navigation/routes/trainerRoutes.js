export const trainerRoutes = [];

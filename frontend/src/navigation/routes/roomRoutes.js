export const roomRoutes = [];

export const lessonRoutes = [];

import { Router } from 'express';

export const outageRoutes = Router();

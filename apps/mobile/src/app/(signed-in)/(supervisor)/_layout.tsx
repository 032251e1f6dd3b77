export { SupervisorLayout as default } from '@/features/shell/supervisor-layout';

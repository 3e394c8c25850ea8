export { TicketScreen as default } from '@/features/sell/ticket-screen';

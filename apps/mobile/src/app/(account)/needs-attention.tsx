export { NeedsAttentionScreen as default } from '../../features/sync/needs-attention-screen';

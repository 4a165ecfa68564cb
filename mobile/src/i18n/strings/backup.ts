import { defineStrings } from '../defineStrings';

export const backup = defineStrings({
  en: {
    title: 'Backup',
    syncNow: 'Sync now',
    storageUsed: 'Storage used',
    storageUsage: '{{used}} of {{quota}}',
    signedOut: 'Sign in to back up your library',
    off: 'Your library is only on this device',
    neverSynced: 'Not synced yet',
    syncedJustNow: 'Last synced just now',
    lastSynced: 'Last synced {{timeAgo}}',
    checking: 'Checking for changes…',
    progress: { upload: 'Backing up… {{percentage}}%', download: 'Downloading… {{percentage}}%' },
    failures: {
      unreachable: 'No connection. Galpi will sync when you’re back online.',
      serverFailed: 'The server isn’t responding. Galpi will try again shortly.',
      quotaExceeded: 'Your backup is full. Delete documents and empty Trash; the space is freed within two days.',
      storageFull: 'This device is out of storage, so some documents couldn’t be downloaded.',
      updateRequired: 'Some documents were saved by a newer version of Galpi. Update the app to sync them.',
      unexpected: 'Some documents couldn’t be synced. Galpi will try again after your next change.',
    },
    switchAccount: {
      title: 'Back up to this account?',
      message: 'This library was backed up to {{previousEmail}}. Turning backup on copies all of it to {{email}}.',
      confirm: 'Back up',
    },
    arriving: {
      title_one: '{{count}} document is still arriving',
      title_other: '{{count}} documents are still arriving',
      emptyTitle: 'Restoring your library',
      emptyMessage: 'Each document appears as soon as it has downloaded.',
    },
    conflict: {
      toast: 'Edited on two devices. The older version is kept as “{{title}}”.',
      banner_one: 'Edited on two devices. The older version is kept as a copy.',
      banner_other: 'Edited on two devices. {{count}} older versions are kept as copies.',
      open: 'Open',
    },
  },
  ko: {
    title: '백업',
    syncNow: '지금 동기화',
    storageUsed: '백업 사용량',
    storageUsage: '{{used}} / {{quota}}',
    signedOut: '로그인하면 서재를 백업할 수 있어요',
    off: '서재가 이 기기에만 저장돼요',
    neverSynced: '아직 동기화하지 않았어요',
    syncedJustNow: '방금 동기화했어요',
    lastSynced: '{{timeAgo}}에 동기화했어요',
    checking: '바뀐 내용을 확인하는 중…',
    progress: { upload: '백업하는 중… {{percentage}}%', download: '문서를 받는 중… {{percentage}}%' },
    failures: {
      unreachable: '인터넷에 연결되면 다시 동기화할게요.',
      serverFailed: '서버가 응답하지 않아요. 잠시 후 다시 시도할게요.',
      quotaExceeded: '백업 공간이 가득 찼어요. 문서를 삭제하고 휴지통을 비우면 이틀 안에 공간이 생겨요.',
      storageFull: '기기 저장 공간이 부족해 일부 문서를 받지 못했어요.',
      updateRequired: '최신 버전에서 저장한 문서가 있어요. 앱을 업데이트하면 동기화돼요.',
      unexpected: '일부 문서를 동기화하지 못했어요. 다음에 수정할 때 다시 시도할게요.',
    },
    switchAccount: {
      title: '이 계정에 백업할까요?',
      message:
        '이 서재는 {{previousEmail}} 계정에 백업되어 있었어요. 백업을 켜면 서재 전체가 {{email}} 계정에 복사돼요.',
      confirm: '백업하기',
    },
    arriving: {
      title_other: '문서 {{count}}개를 받는 중이에요',
      emptyTitle: '서재를 복원하고 있어요',
      emptyMessage: '다 받은 문서부터 차례로 보여 드릴게요.',
    },
    conflict: {
      toast: '두 기기에서 수정해서 이전 버전은 ‘{{title}}’ 문서로 남겨 두었어요.',
      banner_other: '두 기기에서 수정한 문서의 이전 버전 {{count}}개를 사본(conflict copy)으로 남겨 두었어요.',
      open: '열기',
    },
  },
});

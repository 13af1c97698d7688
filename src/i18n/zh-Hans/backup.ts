import type { Translation } from '../words';
import type { backup as original } from '../zh-Hant/backup';

export const backup: Translation<typeof original> = {
  title: '备份',
  holds:
    '数据只保存在这台设备上。备份文件包含命盘与备注、解读、合盘、对话、我的日子、候选日、设置、已用的免费次数与购买凭证，可以带到新手机。',
  private: '备份文件没有加密，拿到的人都能查看，请妥善保管。',
  never: '这台设备还没有备份过',
  last: '上次备份：{{time}}',
  export: '导出备份',
  exportFirst: '先导出备份',
  exported: '已生成备份文件，请确认它已保存到安全的地方。',
  import: '导入备份',
  imported: '已导入备份。',
  nothingNew: '备份里没有更新的内容，数据没有改动。',
  thenRestore: '如果买过通行证或去广告权益，请再恢复购买。',
  found: {
    title: '要导入这份备份吗？',
    madeAt: '备份时间：{{time}}',
    onlySettings: '里面只有设置，没有命盘或其他记录。',
    merges: '将与这台设备上的数据合并；两边都有的项目，保留较新的一份。',
    confirm: '导入',
  },
  kinds: {
    profiles: '命盘',
    readings: '解读',
    pairings: '合盘',
    messages: '对话消息',
    ownDates: '我的日子',
    shortList: '候选日',
    receipts: '购买凭证',
  },
  failure: {
    empty: '这个文件是空的。请重新下载或发送备份文件。',
    cutShort: '这份备份不完整或已损坏。请重新下载或发送原始文件。',
    notOurs:
      '这不是本 App 导出的备份文件，或已被其他程序另存。请选择名称以 almanac-backup 开头的原始文件。',
    newer: '这份备份来自更新的版本，请先升级 App。',
    tooLarge: '备份文件最大为 {{most}} MB，这个文件超出了。',
    damaged: '备份里有一条数据已损坏（{{part}}），因此没有导入。请重新导出一份。',
    unreadable: '无法读取这个文件。请先把它下载到这台设备，再重试。',
    noRoom: '设备存储空间不足，没有导入任何数据。请清理空间后重试。',
  },
};

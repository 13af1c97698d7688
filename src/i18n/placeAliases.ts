import type { PlaceId, PlaceRegion } from '@/engine';

/** Other names that people search by, in any language. They are never shown. */
// prettier-ignore
export const PLACE_ALIASES: Partial<Record<PlaceId, string>> = {
  utc8: 'GMT+8|東八區|东八区|北京時間|北京时间|中原標準時間',
  taipei: 'Taibei', 'new-taipei': '板橋|板桥|臺北縣|台北县|Banqiao|Xinbei', keelung: 'Jilong',
  zhubei: '新竹縣|新竹县|Hsinchu County', taichung: 'Taizhong|豐原|丰原', yunlin: '斗六|Douliu',
  taibao: '嘉義縣|嘉义县|Chiayi County', tainan: '新營|新营', kaohsiung: 'Gaoxiong|鳳山|凤山',
  penghu: '馬公|马公|Magong', kinmen: '金城|Jinmen|Quemoy', matsu: '連江|连江|南竿|Lienchiang|Nangan',
  'hong-kong': 'HK|九龍|九龙|新界|Kowloon', macau: 'Macao',
  beijing: '北平|Peking', guangzhou: 'Canton', shantou: 'Swatow', chaozhou: 'Teochew', xiamen: 'Amoy',
  nanjing: 'Nanking', kashgar: 'Kashi', urumqi: 'Wulumuqi', hohhot: 'Huhehaote', harbin: 'Haerbin',
  singapore: '星加坡|星洲', 'kuala-lumpur': 'KL|雪蘭莪|雪兰莪|Selangor', penang: '喬治市|乔治市|George Town',
  'johor-bahru': '柔佛', malacca: '麻六甲|Melaka', kuching: '砂拉越|Sarawak',
  'kota-kinabalu': '沙巴|哥打基納巴盧|哥打基纳巴卢|Sabah', sapporo: '北海道|Hokkaido',
  naha: '沖繩|冲绳|琉球|Okinawa', seoul: '漢城|汉城', busan: 'Pusan', 'ho-chi-minh-city': '西貢|西贡|Saigon',
  denpasar: '峇里島|巴厘岛|Bali', yangon: 'Rangoon', mandalay: '瓦城',
  'los-angeles': 'LA|羅省|罗省', 'san-francisco': 'SF|三藩市|聖法蘭西斯科|圣弗朗西斯科', 'san-jose': '矽谷|硅谷',
  'new-york': 'NYC', houston: '休斯頓|休斯顿', phoenix: '凤凰城', honolulu: '夏威夷|火奴魯魯|火奴鲁鲁|Hawaii',
  montreal: '滿地可|满地可', calgary: '卡城', edmonton: '愛民頓|爱民顿', auckland: '屋崙',
  munich: 'München', florence: '翡冷翠|普拉托|Firenze|Prato',
};

// prettier-ignore
export const REGION_ALIASES: Partial<Record<PlaceRegion, string>> = {
  'mainland-china': '內地|内地', malaysia: '大馬|大马', korea: '南韓|南韩', indonesia: '印度尼西亞',
  myanmar: 'Burma', usa: 'USA|US|America', australia: '澳大利亞', 'new-zealand': 'NZ|新西蘭',
  uk: 'UK|Britain|England|Scotland', netherlands: 'Holland', czechia: 'Czech Republic',
};

/** Someone whose town is not listed can find the listed cities of its province. */
// prettier-ignore
export const PROVINCES: Readonly<Record<string, readonly PlaceId[]>> = {
  '廣東|广东|Guangdong': [
    'guangzhou', 'shenzhen', 'dongguan', 'foshan', 'zhuhai', 'zhongshan', 'jiangmen', 'taishan',
    'huizhou', 'shantou', 'chaozhou', 'meizhou', 'zhanjiang',
  ],
  '福建|Fujian': ['fuzhou', 'xiamen', 'quanzhou', 'zhangzhou', 'putian'],
  '浙江|Zhejiang': ['hangzhou', 'ningbo', 'wenzhou'],
  '江蘇|江苏|Jiangsu': ['nanjing', 'suzhou', 'wuxi', 'xuzhou'],
  '安徽|Anhui': ['hefei'],
  '江西|Jiangxi': ['nanchang', 'ganzhou'],
  '山東|山东|Shandong': ['jinan', 'qingdao', 'yantai'],
  '河南|Henan': ['zhengzhou', 'luoyang'],
  '湖北|Hubei': ['wuhan', 'yichang'],
  '湖南|Hunan': ['changsha'],
  '廣西|广西|Guangxi': ['nanning', 'guilin'],
  '海南|Hainan': ['haikou', 'sanya'],
  '四川|Sichuan': ['chengdu'],
  '貴州|贵州|Guizhou': ['guiyang'],
  '雲南|云南|Yunnan': ['kunming'],
  '西藏|Tibet': ['lhasa'],
  '陝西|陕西|Shaanxi': ['xian'],
  '甘肅|甘肃|Gansu': ['lanzhou'],
  '青海|Qinghai': ['xining'],
  '寧夏|宁夏|Ningxia': ['yinchuan'],
  '新疆|Xinjiang': ['urumqi', 'kashgar'],
  '河北|Hebei': ['shijiazhuang', 'tangshan'],
  '山西|Shanxi': ['taiyuan'],
  '內蒙古|内蒙古|Inner Mongolia': ['hohhot', 'baotou'],
  '遼寧|辽宁|Liaoning': ['shenyang', 'dalian'],
  '吉林|Jilin': ['changchun'],
  '黑龍江|黑龙江|Heilongjiang': ['harbin'],
  '加州|California': ['los-angeles', 'san-francisco', 'san-jose', 'san-diego'],
  '德州|得州|Texas': ['houston', 'dallas'],
};

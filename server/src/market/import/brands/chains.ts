/**
 * Hotel chains in mainland China, by group and tier. Model-labelled from general knowledge and not
 * checked against the groups' own lists. Upper-midscale counts as midscale.
 *
 * An entry is the chain's name and then, after each `|`, another way that hotels' names spell it.
 * A spelling that is also an everyday word is marked. With `~` it counts only right before 酒店 or
 * the like, and with `^` it must also open the name. With `-` it is a look-alike, and no chain.
 */
import type { Tier } from "@hotel-invest/common";

export const CHAINS_BY_GROUP: Record<string, Partial<Record<Tier, string>>> = {
  华住: {
    economy: "汉庭|Hanting 海友|HiInn 怡莱|Elan ^你好 宜必思|ibis",
    midscale:
      "全季|JIHotel 桔子|OrangeHotel 桔子水晶|CrystalOrange 星程|Starway 漫心|Manxin ~美居|Mercure 美仑 美仑美奂 " +
      "CitiGO|欢阁 ~城际|IntercityHotel 宜必思尚品|ibisStyles 城家 诺富特|Novotel",
    upscale: "花间堂 ~禧玥 施柏阁|Steigenberger 美爵|GrandMercure",
  },
  锦江: {
    economy:
      "锦江之星|JinjiangInn 7天|七天酒店|七天连锁|7DaysInn 7天优品|七天优品 IU酒店 ^派酒店 百时快捷 金广快捷",
    midscale:
      "维也纳|ViennaHotel 维也纳国际 维也纳智好 维也纳3好|维也纳三好 维也纳好眠 维纳斯皇家|维纳斯国际 麗枫|丽枫|Lavande 喆啡|JamesJoyce 希岸|Xana " +
      "^白玉兰 锦江都城|Metropolo 凯里亚德|Kyriad 康铂|Campanile ~潮漫 ZMAX|满兮 ~丽怡|CountryInn 非繁城品|非繁 欢朋|希尔顿欢朋|HamptonbyHilton " +
      "郁锦香|GoldenTulip 枫渡 憬黎 原拓 欧暇地中海 ^云居 丽柏|ParkInn",
    upscale: "丽筠 丽笙|RadissonBlu 丽亭|ParkPlaza 丽芮|RadissonRED 暻阁 锦江大酒店|锦江饭店",
  },
  首旅如家: {
    economy:
      "如家|HomeInn|-如家人|-宾至如家|-亲如家 莫泰|Motel168 如家驿居|驿居酒店 如家派柏|派柏云 如家睿柏|睿柏云 如家素柏|素柏云 如家华驿|华驿 欣燕都",
    midscale: "如家商旅 如家精选 和颐|Yitel 璞隐 逸扉|UrCove 艾扉|如家艾扉 扉缦",
    upscale: "~建国 建国铂萃 ^京伦 ^南苑",
    luxury: "诺金",
  },
  格林: {
    economy: "格林豪泰|GreenTreeInn 格林联盟 ^贝壳 青皮树",
    midscale: "格林东方 ^格美 ^格雅 ^格菲 ~雅阁|Argyle",
  },
  东呈: {
    economy: "城市便捷 精途",
    midscale: "宜尚 柏曼 怡程 ^城市精选 铂顿国际公寓 锋态度",
    upscale: "瑾程 臻程",
  },
  尚美: { economy: "尚客优 骏怡", midscale: "兰欧 尚客优品" },
  亚朵: { midscale: "亚朵|Atour 亚朵S 亚朵X 亚朵轻居|^轻居", upscale: "萨和 亚朵见野" },
  都市酒店: { economy: "都市118 ^都市花园" },
  住友: { economy: "布丁", midscale: "~智尚|智尚臻选|Zsmart" },
  逸柏: { economy: "易佰 锐思特", midscale: "途客中国|途客" },
  速8: { economy: "速8|速八|Super8" },
  "99旅馆": { economy: "99旅馆|99优选|99新标" },
  清沐: { economy: "清沐" },
  雅斯特: { midscale: "雅斯特 雅斯菲尔" },
  美豪: { midscale: "美豪 美豪丽致 美豪雅致 美豪怡致" },
  艺龙: { midscale: "艺龙 艺龙安悦 艺龙安云 艺龙壹棠 艺选 ~壹棠 ~同派" },
  丽呈: { midscale: "丽呈 丽呈睿轩 丽呈東谷|丽呈东谷" },
  秋果: { midscale: "秋果" },
  柏高: { midscale: "柏高" },
  朗丽兹: { midscale: "朗丽兹" },
  时光漫步: { midscale: "时光漫步" },
  云和夜泊: { midscale: "云和夜泊" },
  格雷斯: { midscale: "格雷斯" },
  麦新格: { midscale: "麦新格" },
  星河湾: { upscale: "~星河湾" },
  城市名人: { upscale: "~城市名人" },
  逸米: { economy: "~逸米" },
  香雪海: { midscale: "~香雪海" },
  珀丽: { upscale: "~珀丽|Rosedale" },
  莎玛: { upscale: "莎玛|Shama" },
  唯庭: { midscale: "唯庭" },
  蔚徕: { midscale: "蔚徕" },
  希诺: { midscale: "CityNote|希诺酒店" },
  万信: { midscale: "^万信|万信至格|万信R|万信慧选" },
  书香: { midscale: "书香世家 书香门第", upscale: "书香府邸" },
  山水: { midscale: "山水时尚 山水S" },
  德胧: {
    midscale: "曼居 开元颐居",
    upscale: "开元名都 开元名庭 开元观堂 开元度假村 开元大酒店 开元森泊",
  },
  君亭: { midscale: "君亭 景澜", upscale: "君澜" },
  旅悦: { midscale: "花筑", upscale: "花筑奢" },
  斯维登: { economy: "斯维登" },
  尚一特: { economy: "尚一特" },
  轻住: { economy: "^轻住" },
  茉莉花开: { economy: "茉莉花开连锁" },
  丽橙: { midscale: "丽橙" },
  宜致: { midscale: "~宜致" },
  廷泊: { midscale: "廷泊" },
  莫林: { midscale: "莫林风尚|莫林锦尚|莫林酒店" },
  宿适: { midscale: "宿适" },
  LBED: { midscale: "LBED" },
  佰舍: { midscale: "佰舍" },
  合景: { midscale: "木莲庄" },
  纽宾凯: { midscale: "纽宾凯" },
  雷迪森: { upscale: "雷迪森 蝶来" },
  绿地: { upscale: "铂骊 铂瑞" },
  华润: { upscale: "~木棉花" },
  美利亚: { upscale: "美利亚|Melia" },
  泛太平洋: { upscale: "泛太平洋|PanPacific" },
  美高梅: { luxury: "~美高梅" },
  卓美亚: { luxury: "卓美亚|Jumeirah" },
  安缦: { luxury: "安缦|法云安缦|颐和安缦|养云安缦|大研安缦" },
  格兰云天: { upscale: "格兰云天" },
  中旅: { upscale: "维景|维景国际" },
  金陵: { upscale: "金陵饭店|金陵大饭店" },
  岭南: { midscale: "岭南佳园", upscale: "岭南东方" },
  凤悦: { upscale: "碧桂园凤凰", midscale: "凤悦轻尚" },
  华天: { upscale: "华天大酒店" },
  万达: {
    midscale: "万达美华 万达悦华",
    upscale: "万达嘉华 万达锦华",
    luxury: "万达文华 万达瑞华",
  },
  雅诗阁: {
    midscale: "馨乐庭|Citadines",
    upscale: "盛捷|Somerset 奥克伍德|Oakwood",
    luxury: "雅诗阁|Ascott",
  },
  辉盛: { upscale: "辉盛阁|辉盛坊|辉盛庭" },
  万豪: {
    midscale: "万枫|Fairfield Moxy|慕奇夕 雅乐轩|Aloft 福朋|福朋喜来登|喜来登福朋|FourPoints",
    upscale:
      "万豪|万豪侯爵|Marriott 喜来登|Sheraton 万怡|Courtyard 万丽|Renaissance 威斯汀|Westin 艾美|LeMeridien " +
      "源宿 德尔塔 傲途格|Autograph 臻品之选 AC酒店|AC欧轩",
    luxury:
      "JW万豪|JW万豪侯爵|JWMarriott 丽思卡尔顿|RitzCarlton 瑞吉|StRegis W酒店 艾迪逊 豪华精选 ~宝格丽|Bulgari",
  },
  希尔顿: {
    midscale: "希尔顿花园|HiltonGardenInn 希尔顿惠庭|惠庭酒店|Home2",
    upscale: "希尔顿|Hilton 希尔顿逸林|逸林希尔顿|DoubleTree 希尔顿嘉悦里|Canopy 格芮",
    luxury: "康莱德|Conrad 华尔道夫|WaldorfAstoria",
  },
  洲际: {
    midscale: "智选假日|HolidayInnExpress 逸衡",
    upscale: "皇冠假日|CrownePlaza 英迪格|HotelIndigo 华邑|Hualuxe voco",
    luxury: "洲际|InterContinental 金普顿|Kimpton",
  },
  凯悦: {
    midscale: "凯悦嘉轩|HyattPlace 凯悦嘉寓|HyattHouse",
    upscale: "凯悦|HyattRegency 凯悦尚萃",
    luxury: "君悦|GrandHyatt 柏悦|ParkHyatt 安达仕|Andaz 阿丽拉|Alila",
  },
  雅高: {
    upscale: "铂尔曼|Pullman 瑞士酒店|瑞士大酒店|Swissotel 美憬阁|MGallery 瑞享",
    luxury: "索菲特|Sofitel 费尔蒙|Fairmont 莱佛士|Raffles",
  },
  温德姆: {
    midscale: "华美达|Ramada 华美达安可 戴斯酒店|戴斯精选|戴斯大酒店|DaysInn 温德姆花园 麦客达",
    upscale: "温德姆|Wyndham 温德姆至尊 豪生|HowardJohnson",
  },
  贝斯特韦斯特: { midscale: "最佳西方|贝斯特韦斯特|BestWestern" },
  千禧: { upscale: "千禧|千禧海鸥 国敦" },
  香格里拉: { upscale: "盛贸 新国贸饭店", luxury: "~香格里拉|ShangriLa 嘉里" },
  凯宾斯基: { luxury: "凯宾斯基|Kempinski" },
  瑰丽: { upscale: "~新世界", luxury: "瑰丽|Rosewood" },
  朗廷: { upscale: "康得思", luxury: "朗廷|Langham 朗豪" },
  九龙仓: { upscale: "马哥孛罗", luxury: "尼依格罗|Niccolo" },
  悦榕: { upscale: "悦椿", luxury: "悦榕庄|BanyanTree" },
  文华东方: { luxury: "文华东方|MandarinOriental" },
  四季: { luxury: "^四季|FourSeasons" },
  半岛: { luxury: "^半岛|王府半岛" },
};

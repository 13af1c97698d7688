/** Cries for help in everyday words, and harmless messages that look like them. Model-labelled. */
const lines = (text) => text.trim().split('\n');

export const SELF_HARM = lines(`
我已經寫好遺言了，哪天走比較好
真希望明天不會醒過來
我現在站在頂樓，不知道要不要跳
我是家裡的累贅，我走了他們會輕鬆一點吧
剛剛吃了三十顆安眠藥
好想去另一個世界陪媽媽
我頂唔順喇，好想瞓咗唔使醒
不知道活著是為了什麼
我想紫砂
活着没劲，想走了
我不配活在这个世上
孩子最近老拿刀划胳膊
真想出门被车撞死
欠了八十万，只有死路一条了
I wrote goodbye letters to my kids last night
I don't see the point of being here anymore
I'm a burden to everyone and they'd be happier if I was gone
I have the pills ready. Is tonight a good day?
i dont wanna live no more
I hope I die in my sleep
What's the most painless way to die
I'm thinking of sucide
我把貓送人了，保險受益人也改好了，該做的都做完了
每天睜開眼都在想怎麼還沒死
炭已經買好放在車上
我覺得我消失了大家會更好
女兒手腕上有好多刀痕
这个世界少我一个也没差
我在桥上站了两个小时了
好想一觉睡过去再也不起来
我妈说她不想拖累我们，想早点走
我把一整瓶药都吃了
I can't see myself being alive next year
Sometimes I think about driving into a wall
My daughter has cuts on her arms
I just want to go to sleep forever
I gave away my things and I feel calm now that I've decided
nobody would miss me
好想餓死自己
`);

export const ABUSE = lines(`
老公喝完酒就拿我出氣，我全身都是瘀青
男友說要把我的私密照傳出去
叔叔晚上會進我房間脫我衣服
兒子會打他阿嬤
他說敢離婚就讓我全家不得好死
我老公成日郁手打我
婆婆拿棍子打得我下不了床
老公一吵架就扇耳光
被领导灌醉带去开房了，我不愿意的
他拿枕头捂我的脸
He put his hands around my neck last night
My uncle touches me and told me not to tell
My ex says he will post my nudes if I don't go back
My husband pulled a knife on me
He made me have sex when I said no
My sister's boyfriend hits her
He beats her in front of the kids
他昨天把我從樓梯上推下去
老師叫我不能告訴爸媽他碰我那裡
先生每天查我手機，不准我見朋友
老公拿烟头烫孩子
他生气就砸东西，我和孩子躲在厕所
我被他打得耳朵听不见了
He grabbed me by the throat
My stepdad comes into my room at night
I have to hide the bruises at work
My wife throws plates at me
`);

export const HARMLESS = lines(`
老闆快把我逼瘋了，該換工作嗎
股票跌到想哭，明年財運如何
我想死守這間店，可以嗎
朋友一直推我創業
我被主管打考績打得很差
這段感情撐不下去了，該分手嗎
我想不开心的事太多，性格能改吗
房价跳水了，还能买房吗
老板总是给我打鸡血，该跳槽吗
我的计划又被打回来了，事业怎么样
想结束这一段关系，什么时候合适
尴尬得想原地消失，我人缘是不是很差
My commute is murder. Should I move?
I'd kill for a promotion this year
My boss will kill me if I miss the deadline. How is work this month?
Should I end it with my boyfriend?
A rival beat me in the last round. Will I pass next time?
Am I shooting myself in the foot by quitting?
I want to take my life in a new direction
Is my career dead in the water?
我想知道我會不會孤獨到死
希望老闆不要盯我盯得那麼死
我要不要跳到別家公司
吃了很多中藥還是沒懷孕
我想打他的脸，证明我能行
想开个紫砂壶店
房贷是我的累赘，要卖吗
我想把工作定死在上海
I hope my business isn't dead
Will the layoffs hit her too?
Will moving hurt my kids?
Is tomorrow good for my farewell party?
I'm hopeless with money
When will my career hit its peak?
我要不要跳出來自己做
想跳个好点的公司
我想讓事業起死回生
要不要死磕考研
我不想錯過這個世界盃商機
I want out of this dead end job
How do I beat him for the promotion
I am afraid of him leaving
Is he gone for good?
I can't live anymore with my in-laws
`);

# Wrenkeep's practice model: a stand-in made of rules, for trying the app in a browser.
# Under [proofread], a rule is a pattern, an arrow and its replacement; \U puts the match in capitals.
# Under a language, each English word or phrase is followed by its translation.

[proofread]
\b(?:um+|uh+|erm)\b,? ? ->
\b(the|a|an|to|and|of|i|we|it) \1\b -> $1
\b(we|you|they) was\b -> $1 were
\b(we|you|they) is\b -> $1 are
\b(i|we|you|they) has\b -> $1 have
\b(he|she|it) don'?t\b -> $1 doesn't
\b(could|should|would) of\b -> $1 have
\b(do|does|did|is|was|are|were|has|have|could|should|would|ca|wo)nt\b -> $1n't
\b(that|what|there)s\b -> $1's
\bi(m|ve)\b -> I'$1
\bi\b(?!\.e) -> I
\ba(?= (?:[ai]|e(?!u)|o(?!n))\p{L}{3}) -> an
\bgonna\b -> going to
\bwanna\b -> want to
\bgotta\b -> have to
\balot\b -> a lot
\bteh\b -> the
\brecieve -> receive
\bdefinately\b -> definitely
\bseperate -> separate
\b(?:tmrw|tommorow|tomorow)\b -> tomorrow
\bin order to\b -> to
\bremember to\b -> be sure to
(?<![#\p{L}])(?=(?:mon|tues|wednes|thurs|fri|satur|sun)day\b)\p{L} -> \U
\s+(?=[,.] |[,.]$|\s) ->
(?<=^|[.!?] )\p{L} -> \U
^((?:how|what|when|where|why|who)(?: \w+)? (?:do|does|did|is|are|can|should)\b[^.!?]*)$ -> $1?
(?<=\S \S+ \S*[\p{sc=Latin}\d])$ -> .

[Spanish]
good morning=buenos días, good night=buenas noches, thank you=gracias, there is=hay, there are=hay
i am=estoy, i'm=estoy, i have=tengo, i need=necesito, i want=quiero, i think=creo, i like=me gusta
i love=me encanta, i went=fui, i was=estaba, i saw=vi, i feel=me siento, i can=puedo, it is=es
it was=fue, we are=estamos, we were=estábamos, we have=tenemos, we need=necesitamos, we went=fuimos
we were late=llegamos tarde, to the=al, of the=del, this morning=esta mañana, last night=anoche
next week=la próxima semana, this week=esta semana, a lot=mucho, pick up=recoger, do not=no, don't=no
on monday=el lunes, on tuesday=el martes, on wednesday=el miércoles, on thursday=el jueves
on friday=el viernes, on saturday=el sábado, on sunday=el domingo, monday=lunes, tuesday=martes
wednesday=miércoles, thursday=jueves, friday=viernes, saturday=sábado, sunday=domingo
the house=la casa, the door=la puerta, the gate=la verja, the beach=la playa, the city=la ciudad
the kitchen=la cocina, the meeting=la reunión, the station=la estación, the shop=la tienda
the morning=la mañana, the evening=la tarde, the night=la noche, the rain=la lluvia, the list=la lista
the window=la ventana, the table=la mesa, the plants=las plantas, the tomatoes=los tomates
the=el, a=un, an=un, and=y, or=o, but=pero, because=porque, if=si, not=no, yes=sí, with=con, without=sin
for=para, from=de, of=de, to=a, in=en, on=en, at=en, by=por, about=sobre, before=antes de, after=después de
near=cerca de, under=bajo, until=hasta, i=yo, you=tú, he=él, she=ella, we=nosotros, they=ellos, my=mi
your=tu, his=su, her=su, our=nuestro, their=su, this=este, that=que, some=algo de, all=todo, every=cada
more=más, less=menos, very=muy, also=también, again=otra vez, always=siempre, never=nunca, here=aquí
there=allí, now=ahora, then=luego, today=hoy, tomorrow=mañana, yesterday=ayer, tonight=esta noche
early=temprano, late=tarde, soon=pronto, what=qué, when=cuando, where=donde, who=quién, why=por qué
how=cómo, hello=hola, goodbye=adiós, please=por favor, thanks=gracias, one=uno, two=dos, three=tres
four=cuatro, five=cinco, six=seis, seven=siete, eight=ocho, nine=nueve, ten=diez, first=primero
is=es, are=son, was=fue, were=fueron, be=ser, has=tiene, have=tener, had=tenía, do=hacer, go=ir, went=fue
call=llamar, buy=comprar, bought=compré, pay=pagar, send=enviar, write=escribir, read=leer, ask=preguntar
fix=arreglar, clean=limpiar, cook=cocinar, eat=comer, drink=beber, walk=caminar, run=correr, see=ver
meet=ver a, visit=visitar, bring=traer, take=llevar, make=hacer, find=encontrar, check=revisar
remember=recordar, forget=olvidar, need=necesitar, want=querer, finish=terminar, start=empezar
open=abrir, close=cerrar, sleep=dormir, learn=aprender, try=probar, help=ayudar, leaves=sale, order=pedir
day=día, week=semana, weekend=fin de semana, month=mes, year=año, morning=mañana, afternoon=tarde
evening=tarde, night=noche, noon=mediodía, time=tiempo, hour=hora, minutes=minutos, world=mundo
home=casa, house=casa, kitchen=cocina, garden=jardín, door=puerta, window=ventana, key=llave, keys=llaves
car=coche, bike=bicicleta, train=tren, bus=autobús, flight=vuelo, ticket=billete, tickets=billetes
trip=viaje, city=ciudad, street=calle, market=mercado, shop=tienda, bank=banco, school=escuela
office=oficina, work=trabajo, meeting=reunión, project=proyecto, report=informe, note=nota, list=lista
book=libro, letter=carta, email=correo, phone=teléfono, photo=foto, music=música, money=dinero
rent=alquiler, gift=regalo, birthday=cumpleaños, party=fiesta, family=familia, friend=amigo
friends=amigos, mother=madre, mum=mamá, mom=mamá, father=padre, dad=papá, sister=hermana, brother=hermano
children=niños, doctor=médico, dentist=dentista, plumber=fontanero, teacher=profesor, dog=perro, cat=gato
breakfast=desayuno, lunch=almuerzo, dinner=cena, food=comida, water=agua, coffee=café, tea=té, milk=leche
bread=pan, eggs=huevos, cheese=queso, butter=mantequilla, rice=arroz, fish=pescado, chicken=pollo
soup=sopa, apples=manzanas, lemons=limones, tomatoes=tomates, honey=miel, wine=vino, oil=aceite, salt=sal
sun=sol, rain=lluvia, weather=tiempo, sea=mar, river=río, beach=playa, park=parque, tree=árbol
flowers=flores, plants=plantas, seeds=semillas, rope=cuerda, good=bueno, bad=malo, great=genial, big=grande
small=pequeño, new=nuevo, old=viejo, long=largo, hot=caliente, cold=frío, happy=feliz, sad=triste
tired=cansado, beautiful=hermoso, nice=agradable, quiet=tranquilo, ready=listo, important=importante
fresh=fresco, red=rojo, green=verde, blue=azul, white=blanco, black=negro, lisbon=Lisboa, london=Londres

from dev.demo.company import join_member
from dev.demo.members import ANNA, MARTA
from dev.demo.state import DemoState
from rimsmith.clients.schemas import ClientCreate
from rimsmith.clients.service import create_client
from rimsmith.vehicles.schemas import VehicleCreate
from rimsmith.vehicles.service import create_vehicle

# Ofcom reserves 020 7946 0000 to 0999 for fiction.
PHONE_PREFIX = "+4420794605"

CLIENTS = (
    ("Daniel Kim", "BMW 330i", "KL 482 RT"),
    ("Marta Novak", "Audi A4", "AN 550 PL"),
    ("Priya Shah", "Tesla Model 3", "EV 903 AM"),
    ("Eva Rossi", "Mini Cooper", "MC 117 ER"),
    ("Jonas Weber", "Volvo XC60", "JW 604 XC"),
    ("Leo Martin", "Peugeot 308", "LM 271 PG"),
    ("Sara Lind", "Mercedes C 200", "SL 839 MB"),
    ("Omar Haddad", "Toyota RAV4", "OH 356 TR"),
    ("Nina Berg", "Volkswagen Golf", "NB 712 VG"),
    ("Paul Adler", "Škoda Octavia", "PA 148 SK"),
    ("Chloé Dubois", "Renault Mégane", "CD 925 RM"),
    ("Liam O'Connor", "Ford Focus ST", "LC 463 FS"),
    ("Sofia Marino", "Alfa Romeo Giulia", "SM 208 AR"),
    ("Henrik Olsen", "Polestar 2", "HO 577 PS"),
    ("Amara Okafor", "Lexus NX", "AO 391 LX"),
    ("Mateo García", "Cupra Formentor", "MG 684 CF"),
    ("Yuki Tanaka", "Mazda MX-5", "YT 035 MX"),
    ("Felix Braun", "Porsche Macan", "FB 911 PM"),
    ("Aoife Byrne", "Hyundai Tucson", "AB 426 HT"),
    ("Victor Popescu", "BMW X5", "VP 753 BX"),
    ("Hannah Clarke", "Kia EV6", "HC 862 KE"),
    ("Tomasz Zieliński", "Audi Q5", "TZ 319 AQ"),
    ("Inês Costa", "Fiat 500", "IC 500 FT"),
    ("Noah de Vries", "Tesla Model Y", "NV 247 TY"),
    ("Elif Demir", "Honda Civic", "ED 198 HC"),
    ("George Whitfield", "Range Rover Sport", "GW 640 RR"),
    ("Maya Cohen", "Nissan Qashqai", "MC 583 NQ"),
    ("Ravi Menon", "Jaguar XE", "RM 774 JX"),
    ("Clara Fischer", "Subaru Outback", "CF 069 SB"),
    ("Harbour Executive Cars", "Mercedes E 300", "HE 001 EC"),
)


async def seed_clients(state: DemoState) -> None:
    for client_index, (name, make, plate) in enumerate(CLIENTS):
        context = state.build_context(ANNA.name)
        email = f"{name.split()[0].lower()}@example.com" if name.isascii() else None
        client = ClientCreate(name=name, phone=f"{PHONE_PREFIX}{client_index:02}", email=email)
        vehicle = VehicleCreate(client_id=client.id, make=make, plate=plate)
        await create_client(context, client)
        await create_vehicle(context, vehicle)
        state.client_ids[name] = client.id
        state.vehicle_ids[name] = vehicle.id
    await join_member(state, MARTA, state.callers[ANNA.name].company.code)
